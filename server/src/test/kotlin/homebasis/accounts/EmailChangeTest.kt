package homebasis.accounts

import homebasis.support.PASSWORD
import homebasis.support.ReceivedMail
import homebasis.support.TestUser
import homebasis.support.generateEmail
import homebasis.support.getText
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe
import io.kotest.matchers.string.shouldContain
import io.kotest.matchers.string.shouldNotContain

class EmailChangeTest : FunSpec({
    val server = sharedServer

    fun requestChange(user: TestUser, newEmail: String, password: String = PASSWORD) =
        user.postJson("/account/email", "newEmail" to newEmail, "password" to password)

    fun confirmChange(user: TestUser, mail: ReceivedMail) =
        user.postJson("/account/email/confirm", "token" to mail.token)

    test("the address changes only when the new one is confirmed") {
        val user = server.signUp()
        val newEmail = generateEmail()

        requestChange(user, newEmail).shouldHaveStatus(202)
        user.getAccount().body.getText("email") shouldBe user.email

        confirmChange(user, server.mailbox.getLatestMail(newEmail)).shouldHaveStatus(204)
        user.getAccount().body.getText("email") shouldBe newEmail
    }

    test("another account cannot confirm a change") {
        val requester = server.signUp()
        val newEmail = generateEmail()
        requestChange(requester, newEmail)

        confirmChange(server.signUp(), server.mailbox.getLatestMail(newEmail)).shouldHaveError(400, "bad_code", "code")

        requester.getAccount().body.getText("email") shouldBe requester.email
    }

    test("a change requires the password") {
        val newEmail = generateEmail()

        requestChange(server.signUp(), newEmail, "wrong").shouldHaveError(403, "wrong_password", "password")

        server.mailbox.listMails(newEmail).shouldBeEmpty()
    }

    test("a change notifies the old address") {
        val user = server.signUp()
        val newEmail = generateEmail()
        requestChange(user, newEmail)

        confirmChange(user, server.mailbox.getLatestMail(newEmail))

        server.mailbox.getLatestMail(user.email).text shouldContain "now uses $newEmail"
    }

    test("a change revokes the links mailed to the old address") {
        val user = server.signUp()
        val oldToken = server.requestMail("magic-link", user.email).token
        val newEmail = generateEmail()
        requestChange(user, newEmail)

        confirmChange(user, server.mailbox.getLatestMail(newEmail))

        server.postJson("/auth/magic-link/confirm", "token" to oldToken).shouldHaveError(400, "bad_code", "code")
    }

    test("a request for a registered address is accepted, and mails no code") {
        val registeredEmail = server.signUp().email

        requestChange(server.signUp(), registeredEmail).shouldHaveStatus(202)

        server.mailbox.getLatestMail(registeredEmail).text shouldNotContain Regex("Code:|token=")
    }

    test("confirmation fails if the address was registered in the meantime") {
        val user = server.signUp()
        val newEmail = generateEmail()
        requestChange(user, newEmail)
        val mail = server.mailbox.getLatestMail(newEmail)
        server.signUp(newEmail)

        confirmChange(user, mail).shouldHaveError(400, "bad_code", "code")
    }
})
