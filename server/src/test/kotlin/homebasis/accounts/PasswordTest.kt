package homebasis.accounts

import homebasis.support.PASSWORD
import homebasis.support.TestUser
import homebasis.support.generateEmail
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.string.shouldContain

class PasswordTest : FunSpec({
    val server = sharedServer
    val newPassword = "a completely new password"

    fun confirmReset(token: String, password: String = newPassword) =
        server.postJson("/auth/password-reset/confirm", "token" to token, "password" to password)

    fun resetPassword(email: String) = confirmReset(server.requestMail("password-reset", email).token)

    fun changePassword(user: TestUser, currentPassword: String = PASSWORD) =
        user.postJson("/account/password", "currentPassword" to currentPassword, "newPassword" to newPassword)

    test("a reset replaces the password") {
        val email = server.signUp().email

        resetPassword(email).shouldHaveStatus(200)

        server.signIn(email).shouldHaveError(401, "wrong_credentials")
        server.signIn(email, newPassword).shouldHaveStatus(200)
    }

    test("a reset ends all earlier sessions") {
        val user = server.signUp()

        val newSession = TestUser(server, resetPassword(user.email))

        user.getAccount().shouldHaveError(401, "unauthorized")
        user.refreshSession().shouldHaveError(401, "session_ended")
        newSession.getAccount().shouldHaveStatus(200)
    }

    test("a password that is too short does not consume the reset link") {
        val token = server.requestMail("password-reset", server.signUp().email).token

        confirmReset(token, "short").shouldHaveError(400, "invalid", "password")
        confirmReset(token).shouldHaveStatus(200)
    }

    test("a reset revokes a pending email change") {
        val user = server.signUp()
        val newEmail = generateEmail()
        user.postJson("/account/email", "newEmail" to newEmail, "password" to PASSWORD)

        val newSession = TestUser(server, resetPassword(user.email))

        newSession.postJson("/account/email/confirm", "token" to server.mailbox.getLatestMail(newEmail).token)
            .shouldHaveError(400, "bad_code", "code")
    }

    test("a change replaces the password") {
        val user = server.signUp()

        changePassword(user).shouldHaveStatus(204)

        server.signIn(user.email).shouldHaveError(401, "wrong_credentials")
        server.signIn(user.email, newPassword).shouldHaveStatus(200)
    }

    test("a change requires the current password") {
        val user = server.signUp()

        changePassword(user, "not the password").shouldHaveError(403, "wrong_password", "currentPassword")

        server.signIn(user.email).shouldHaveStatus(200)
    }

    test("a change ends the other sessions") {
        val user = server.signUp()
        val otherSession = user.startOtherSession()

        changePassword(user)

        otherSession.getAccount().shouldHaveError(401, "unauthorized")
        user.getAccount().shouldHaveStatus(200)
    }

    test("a change notifies the account's address") {
        val user = server.signUp()

        changePassword(user)

        server.mailbox.getLatestMail(user.email).subject shouldContain "Your password was changed"
    }
})
