package homebasis.accounts

import com.auth0.jwt.JWT
import homebasis.support.TestUser
import homebasis.support.generateEmail
import homebasis.support.runConcurrently
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldHaveSize
import io.kotest.matchers.shouldBe
import io.kotest.matchers.shouldNotBe
import java.time.Duration

class SessionTest : FunSpec({
    val server = sharedServer

    fun setIdleDays(user: TestUser, days: Int) = server.executeSql(
        "UPDATE sessions SET refreshed_at = now() - make_interval(days => ?) WHERE user_id = ?::uuid",
        days,
        user.id,
    )

    fun refreshWithInvalidSignature(user: TestUser) =
        server.postJson("/auth/refresh", "refreshToken" to user.refreshToken.replaceAfterLast('.', "0".repeat(64)))

    test("a wrong password and an unknown address get the same response") {
        val wrongPassword = server.signIn(server.signUp().email, "not the password")
        val unknownAddress = server.signIn(generateEmail())

        wrongPassword.shouldHaveError(401, "wrong_credentials")
        unknownAddress.shouldHaveStatus(401).text shouldBe wrongPassword.text
    }

    test("an access token lasts 15 minutes") {
        val token = JWT.decode(server.signUp().accessToken)

        Duration.between(token.issuedAtAsInstant, token.expiresAtAsInstant) shouldBe Duration.ofMinutes(15)
    }

    test("a refresh rotates the token") {
        val user = server.signUp()

        val refreshed = TestUser(server, user.refreshSession())

        refreshed.refreshToken shouldNotBe user.refreshToken
        refreshed.getAccount().shouldHaveStatus(200)
    }

    test("the previous refresh token yields the current one a month later") {
        val user = server.signUp()
        val current = TestUser(server, user.refreshSession())
        setIdleDays(user, 31)

        TestUser(server, user.refreshSession()).refreshToken shouldBe current.refreshToken
    }

    test("concurrent refreshes yield the same token") {
        val user = server.signUp()

        runConcurrently(5) { TestUser(server, user.refreshSession()).refreshToken }.distinct() shouldHaveSize 1
    }

    test("a refresh token two generations old ends the session") {
        val oldest = server.signUp()
        val previous = TestUser(server, oldest.refreshSession())
        val current = TestUser(server, previous.refreshSession())

        oldest.refreshSession().shouldHaveError(401, "session_ended")

        current.refreshSession().shouldHaveError(401, "session_ended")
        current.getAccount().shouldHaveError(401, "unauthorized")
    }

    test("a session survives 700 idle days") {
        val user = server.signUp()
        setIdleDays(user, 700)
        server.runCleanup()

        user.refreshSession().shouldHaveStatus(200)
    }

    test("a session ends after two idle years") {
        val user = server.signUp()
        setIdleDays(user, 732)

        user.refreshSession().shouldHaveError(401, "session_ended")
    }

    test("an altered refresh token neither refreshes nor ends a session") {
        val user = server.signUp()
        val unsigned = user.refreshToken.substringBeforeLast('.')

        for (token in listOf(user.refreshToken.replace(".0.", ".1."), unsigned, "$unsigned.", user.accessToken, "")) {
            server.postJson("/auth/refresh", "refreshToken" to token).shouldHaveError(401, "session_ended")
            server.postJson("/auth/sign-out", "refreshToken" to token)
        }

        user.getAccount().shouldHaveStatus(200)
    }

    test("sign-out ends that session only, at once") {
        val user = server.signUp()
        val otherSession = user.startOtherSession()

        server.postJson("/auth/sign-out", "refreshToken" to user.refreshToken).shouldHaveStatus(204)

        user.getAccount().shouldHaveError(401, "unauthorized")
        user.refreshSession().shouldHaveError(401, "session_ended")
        otherSession.getAccount().shouldHaveStatus(200)
    }

    test("signing out other devices keeps the caller's session") {
        val user = server.signUp()
        val otherSession = user.startOtherSession()

        user.postJson("/account/sign-out-others").shouldHaveStatus(204)

        otherSession.getAccount().shouldHaveError(401, "unauthorized")
        user.getAccount().shouldHaveStatus(200)
    }

    test("an account missing from a restored backup is reported as unknown, not as deleted") {
        val user = server.signUp()
        server.executeSql("DELETE FROM users WHERE id = ?::uuid", user.id)

        user.refreshSession().shouldHaveError(401, "unknown_user")
    }

    test("a missing account is reported as unknown even if its token was signed with another secret") {
        val user = server.signUp()
        server.executeSql("DELETE FROM users WHERE id = ?::uuid", user.id)

        refreshWithInvalidSignature(user).shouldHaveError(401, "unknown_user")
    }

    test("a token with an invalid signature never gets account_deleted") {
        val user = server.signUp()
        user.deleteAccount()

        refreshWithInvalidSignature(user).shouldHaveError(401, "session_ended")
    }
})
