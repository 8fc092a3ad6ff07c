package homebasis.accounts

import homebasis.support.ApiResponse
import homebasis.support.PASSWORD
import homebasis.support.TestUser
import homebasis.support.generateEmail
import homebasis.support.getText
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe
import io.kotest.matchers.string.shouldContain
import io.kotest.matchers.string.shouldNotContain

class SignUpTest : FunSpec({
    val server = sharedServer
    val strangerPassword = "the password of a stranger"

    fun requestSignUp(email: String, password: String = PASSWORD) =
        server.postJson("/auth/sign-up", "email" to email, "password" to password)

    fun confirmSignUp(email: String, password: String = PASSWORD): ApiResponse {
        val code = server.mailbox.getLatestMail(email).code
        return server.postJson("/auth/sign-up/confirm", "email" to email, "code" to code, "password" to password)
    }

    test("the mailed code creates an account with no settings or properties") {
        val email = generateEmail()
        requestSignUp(email)

        val account = TestUser(server, confirmSignUp(email)).getAccount().body

        account.getText("email") shouldBe email
        account["settings"].isNull shouldBe true
        account["properties"].size() shouldBe 0
    }

    test("an address is trimmed and compared without case") {
        server.signIn(" ${server.signUp().email.uppercase()} ").shouldHaveStatus(200)
    }

    test("sign-in reports an unconfirmed address only after the correct password") {
        val email = generateEmail()
        requestSignUp(email)

        server.signIn(email).shouldHaveError(403, "unconfirmed")
        server.signIn(email, strangerPassword).shouldHaveError(401, "wrong_credentials")
    }

    val passwordOrders = mapOf(
        "before" to listOf(strangerPassword, PASSWORD),
        "after" to listOf(PASSWORD, strangerPassword),
    )
    for ((order, passwords) in passwordOrders) {
        test("the password of a stranger who signs up $order the owner never works") {
            val email = generateEmail()
            passwords.forEach { requestSignUp(email, it) }

            confirmSignUp(email).shouldHaveStatus(200)

            server.signIn(email, strangerPassword).shouldHaveError(401, "wrong_credentials")
            server.signIn(email).shouldHaveStatus(200)
        }
    }

    test("a mistyped password at confirmation does not consume the code") {
        val email = generateEmail()
        requestSignUp(email)

        confirmSignUp(email, "correct horse battery stapel").shouldHaveError(403, "wrong_password", "password")
        confirmSignUp(email).shouldHaveStatus(200)
    }

    test("signing up with a registered address mails a notice with no code") {
        val email = server.signUp().email

        requestSignUp(email, strangerPassword).shouldHaveStatus(202)

        val mail = server.mailbox.getLatestMail(email)
        mail.subject shouldContain "You already have an account"
        mail.text shouldNotContain Regex("Code:|token=")
    }

    test("a sign-up followed by a sign-in does not reveal whether the address is registered") {
        for (email in listOf(server.signUp().email, generateEmail())) {
            requestSignUp(email, strangerPassword).shouldHaveStatus(202)
            server.signIn(email, strangerPassword).shouldHaveError(403, "unconfirmed")
        }
    }

    test("a password has 12 to 128 characters of any kind") {
        for (password in listOf("a".repeat(12), " ".repeat(128), "🏠".repeat(128))) {
            requestSignUp(generateEmail(), password).shouldHaveStatus(202)
        }
        for (password in listOf("a".repeat(11), "🏠".repeat(11), "a".repeat(129))) {
            requestSignUp(generateEmail(), password).shouldHaveError(400, "invalid", "password")
        }
    }

    test("composed and decomposed accents are the same password") {
        val email = server.signUp(password = "caf\u00e9 on the corner").email

        server.signIn(email, "cafe\u0301 on the corner").shouldHaveStatus(200)
    }

    test("the password is stored only as an Argon2id hash") {
        val email = server.signUp().email

        val tables = server.dumpTables()

        tables.getValue("users").single { email in it } shouldContain "\$argon2id\$v=19\$m=19456,t=2,p=1\$"
        "$tables" shouldNotContain PASSWORD
    }

    test("a malformed address is refused") {
        val addresses = listOf(
            "",
            "name",
            "name@example",
            "a@example.com, b@example.com",
            "a@example.com\r\nBcc: b@example.com",
            "a\u0000@example.com",
            "a".repeat(243) + "@example.com",
        )
        for (address in addresses) requestSignUp(address).shouldHaveError(400, "invalid", "email")
    }
})
