package homebasis.accounts

import homebasis.support.PUBLIC_URL
import homebasis.support.TestUser
import homebasis.support.generateEmail
import homebasis.support.getText
import homebasis.support.runConcurrently
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe
import io.kotest.matchers.string.shouldContain
import io.kotest.matchers.string.shouldNotContain

class MailVerificationTest : FunSpec({
    val server = sharedServer

    fun submitCode(email: String, code: String) =
        server.postJson("/auth/magic-link/confirm", "email" to email, "code" to code)

    fun submitToken(token: String) = server.postJson("/auth/magic-link/confirm", "token" to token)

    fun advanceClock(email: String, minutes: Int) = server.executeSql(
        "UPDATE mail_verifications SET expires_at = expires_at - make_interval(mins => ?) WHERE email = ?",
        minutes,
        email,
    )

    test("a magic link signs in") {
        val user = server.signUp()

        val response = submitToken(server.requestMail("magic-link", user.email).token)

        TestUser(server, response).getAccount().body.getText("userId") shouldBe user.id
    }

    test("a code may be typed with a space") {
        val email = server.signUp().email
        val code = server.requestMail("magic-link", email).code

        submitCode(email, code.chunked(4).joinToString(" ")).shouldHaveStatus(200)
    }

    test("opening a link does not consume it") {
        val token = server.requestMail("magic-link", server.signUp().email).token

        repeat(3) { server.client.sendRequest("GET /mail-link?purpose=magic-link&token=$token") }

        submitToken(token).shouldHaveStatus(200)
    }

    test("using the link also consumes the code") {
        val email = server.signUp().email
        val mail = server.requestMail("magic-link", email)
        submitToken(mail.token)

        submitCode(email, mail.code).shouldHaveError(400, "bad_code", "code")
    }

    test("only one of several concurrent uses succeeds") {
        val token = server.requestMail("magic-link", server.signUp().email).token

        runConcurrently(6) { submitToken(token).status }.sorted() shouldBe listOf(200, 400, 400, 400, 400, 400)
    }

    test("a code is valid after nine minutes") {
        val email = server.signUp().email
        val mail = server.requestMail("magic-link", email)
        advanceClock(email, 9)

        submitCode(email, mail.code).shouldHaveStatus(200)
    }

    test("the code and the link expire after ten minutes") {
        val email = server.signUp().email
        val mail = server.requestMail("magic-link", email)
        advanceClock(email, 10)

        submitCode(email, mail.code).shouldHaveError(400, "bad_code", "code")
        submitToken(mail.token).shouldHaveError(400, "bad_code", "code")
    }

    test("a code is valid after four wrong attempts") {
        val email = server.signUp().email
        val mail = server.requestMail("magic-link", email)
        repeat(4) { submitCode(email, "0") }

        submitCode(email, mail.code).shouldHaveStatus(200)
    }

    test("five wrong attempts revoke the code and the link") {
        val email = server.signUp().email
        val mail = server.requestMail("magic-link", email)
        runConcurrently(5) { submitCode(email, "0") }

        submitCode(email, mail.code).shouldHaveError(400, "bad_code", "code")
        submitToken(mail.token).shouldHaveError(400, "bad_code", "code")
    }

    test("the code and the link are invalid for another purpose") {
        val email = server.signUp().email
        val mail = server.requestMail("password-reset", email)

        submitCode(email, mail.code).shouldHaveError(400, "bad_code", "code")
        submitToken(mail.token).shouldHaveError(400, "bad_code", "code")
    }

    test("a code is invalid for another address") {
        val otherEmail = server.signUp().email
        server.requestMail("magic-link", otherEmail)
        val code = server.requestMail("magic-link", server.signUp().email).code

        submitCode(otherEmail, code).shouldHaveError(400, "bad_code", "code")
    }

    test("the code and the token are stored hashed") {
        val email = server.signUp().email
        val mail = server.requestMail("magic-link", email)

        val storedRow = server.dumpTables().getValue("mail_verifications").single { email in it }

        storedRow shouldNotContain mail.code
        storedRow shouldNotContain mail.token
    }

    test("links use PUBLIC_URL, whatever the Host header") {
        val email = server.signUp().email
        val body = """{"email":"$email"}""".toByteArray()

        server.client.withHeader("Host", "other.example").withHeader("X-Forwarded-Host", "other.example")
            .openRequest("POST /auth/magic-link", "Content-Length" to body.size).writeBytes(body).readStatus()

        server.mailbox.getLatestMail(email).text shouldContain "$PUBLIC_URL/mail-link?purpose=magic-link&token="
    }

    for (purpose in listOf("magic-link", "password-reset")) {
        test("a $purpose request for an unregistered address is accepted, and mails no code") {
            server.requestMail(purpose, generateEmail()).text shouldNotContain Regex("Code:|token=")
        }
    }
})
