package homebasis.accounts

import homebasis.support.PASSWORD
import homebasis.support.TestServer
import homebasis.support.generateEmail
import homebasis.support.runConcurrently
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldHaveSize
import io.kotest.matchers.ints.shouldBeInRange
import io.kotest.matchers.shouldBe

class RateLimitTest : FunSpec({
    val server = autoClose(
        TestServer(
            "CLIENT_ATTEMPTS_PER_HOUR" to "4",
            "ACCOUNT_REQUESTS_PER_MINUTE" to "3",
            "TRUSTED_PROXIES" to "127.0.0.1, 10.0.0.0/8",
        ),
    )

    /** The status of one invalid code submitted for each X-Forwarded-For value. */
    fun submitCodes(forwardedFor: List<String>) = forwardedFor.map {
        server.client.withHeader("X-Forwarded-For", it)
            .sendRequest("POST /auth/magic-link/confirm", mapOf("token" to "wrong")).status
    }

    fun exhaustPasswordAttempts(email: String) = runConcurrently(22) { sharedServer.signIn(email, "wrong").status }

    val fifthIsLimited = listOf(400, 400, 400, 400, 429)

    afterTest { server.executeSql("DELETE FROM rate_limits") }

    test("an address gets 20 wrong passwords, even when they are concurrent") {
        val email = sharedServer.signUp().email

        exhaustPasswordAttempts(email).groupingBy { it }.eachCount() shouldBe mapOf(401 to 20, 429 to 2)

        sharedServer.signIn(email).shouldHaveError(429, "too_many_attempts")
    }

    test("correct passwords do not count toward the limit") {
        val email = sharedServer.signUp().email

        repeat(21) { sharedServer.signIn(email).shouldHaveStatus(200) }
    }

    test("a password reset lifts the limit on wrong passwords") {
        val email = sharedServer.signUp().email
        exhaustPasswordAttempts(email)
        val token = sharedServer.requestMail("password-reset", email).token

        sharedServer.postJson("/auth/password-reset/confirm", "token" to token, "password" to PASSWORD)

        sharedServer.signIn(email).shouldHaveStatus(200)
    }

    test("an address gets ten mails an hour") {
        val email = generateEmail()
        repeat(10) { sharedServer.requestMail("magic-link", email) }

        sharedServer.postJson("/auth/password-reset", "email" to email).shouldHaveError(429, "too_many_attempts")

        sharedServer.mailbox.listMails(email) shouldHaveSize 10
    }

    test("each account has its own request limit") {
        val user = server.signUp()

        List(4) { user.getAccount().status } shouldBe listOf(200, 200, 200, 429)

        server.signUp().getAccount().shouldHaveStatus(200)
    }

    test("a 429 has a Retry-After within the window") {
        val user = server.signUp()
        repeat(3) { user.getAccount() }

        user.getAccount().getHeader("Retry-After")!!.toInt() shouldBeInRange 1..60
    }

    test("the count restarts when the window ends") {
        val user = server.signUp()
        repeat(4) { user.getAccount() }

        server.executeSql("UPDATE rate_limits SET resets_at = now()")

        List(4) { user.getAccount().status } shouldBe listOf(200, 200, 200, 429)
    }

    test("clients behind a trusted proxy are counted separately") {
        submitCodes(List(5) { "203.0.113.$it" }) shouldBe List(5) { 400 }
    }

    test("entries that the client prepends to X-Forwarded-For are ignored") {
        submitCodes(List(5) { "198.51.100.$it, 203.0.113.7" }) shouldBe fifthIsLimited
    }

    test("a chain of trusted proxies is skipped") {
        submitCodes(List(5) { "203.0.113.7, 10.0.0.$it" }) shouldBe fifthIsLimited
    }

    test("an entry may include a port") {
        submitCodes(List(4) { "203.0.113.7:5100$it" } + "203.0.113.7") shouldBe fifthIsLimited
    }

    test("an IPv6 client is counted by its /64") {
        submitCodes(List(5) { "2001:db8::$it" } + "2001:db8:0:1::1") shouldBe fifthIsLimited + 400
    }

    test("X-Forwarded-For is ignored without TRUSTED_PROXIES") {
        TestServer("CLIENT_ATTEMPTS_PER_HOUR" to "1").use { directServer ->
            val statuses = List(2) {
                directServer.client.withHeader("X-Forwarded-For", "203.0.113.$it")
                    .sendRequest("POST /auth/magic-link", mapOf("email" to generateEmail())).status
            }

            statuses shouldBe listOf(202, 429)
        }
    }

    test("every route that verifies a secret or sends a mail counts toward the client's limit") {
        val client = server.signUp().client.withHeader("X-Forwarded-For", "203.0.113.7")

        val unlimitedRoutes = server.listRoutes().filter { it.startsWith("POST") }.filter { route ->
            // Resets the account's limit too, so that only the client's limit can cause a 429.
            server.executeSql("DELETE FROM rate_limits")
            submitCodes(List(4) { "203.0.113.7" })
            client.sendRequest(route, emptyMap<String, Any>()).status != 429
        }

        unlimitedRoutes shouldBe listOf("POST /account/sign-out-others", "POST /auth/refresh", "POST /auth/sign-out")
    }
})
