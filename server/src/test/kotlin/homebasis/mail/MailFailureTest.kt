package homebasis.mail

import homebasis.http.ApiException
import homebasis.support.PASSWORD
import homebasis.support.TestServer
import homebasis.support.TestUser
import homebasis.support.generateEmail
import homebasis.support.getText
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe
import io.micronaut.http.HttpStatus
import io.mockk.clearMocks
import io.mockk.every
import io.mockk.spyk

class MailFailureTest : FunSpec({
    val server = autoClose(TestServer(wrapMailer = { spyk(it) }))
    val outage = ApiException(HttpStatus.SERVICE_UNAVAILABLE, "mail_unavailable", "The email could not be sent.")

    fun requestEmailChange(user: TestUser, newEmail: String) =
        user.postJson("/account/email", "newEmail" to newEmail, "password" to PASSWORD)

    fun confirmEmailChange(user: TestUser, newEmail: String) =
        user.postJson("/account/email/confirm", "token" to server.mailbox.getLatestMail(newEmail).token)

    afterTest { clearMocks(server.mailer) }

    test("a rejected recipient gets a 400 that names the address field") {
        val user = server.signUp()
        every { server.mailer.sendMail(any()) } returns false

        server.postJson("/auth/magic-link", "email" to generateEmail()).shouldHaveError(400, "invalid", "email")
        requestEmailChange(user, generateEmail()).shouldHaveError(400, "invalid", "newEmail")
    }

    test("failed deliveries do not count toward the address's limit") {
        val email = generateEmail()
        every { server.mailer.sendMail(any()) } throws outage

        repeat(11) { server.postJson("/auth/magic-link", "email" to email).shouldHaveError(503, "mail_unavailable") }
    }

    test("the password does not change if the owner cannot be notified") {
        val user = server.signUp()
        every { server.mailer.sendMail(any()) } throws outage

        user.postJson("/account/password", "currentPassword" to PASSWORD, "newPassword" to "a new password")
            .shouldHaveError(503, "mail_unavailable")

        server.signIn(user.email).shouldHaveStatus(200)
    }

    test("the address does not change if the old one cannot be notified") {
        val user = server.signUp()
        val newEmail = generateEmail()
        requestEmailChange(user, newEmail)
        every { server.mailer.sendMail(any()) } throws outage

        confirmEmailChange(user, newEmail).shouldHaveError(503, "mail_unavailable")

        user.getAccount().body.getText("email") shouldBe user.email
    }

    test("the address changes if the old mailbox no longer exists") {
        val user = server.signUp()
        val newEmail = generateEmail()
        requestEmailChange(user, newEmail)
        every { server.mailer.sendMail(any()) } returns false

        confirmEmailChange(user, newEmail).shouldHaveStatus(204)

        user.getAccount().body.getText("email") shouldBe newEmail
    }
})
