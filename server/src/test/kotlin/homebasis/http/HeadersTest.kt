package homebasis.http

import homebasis.support.PUBLIC_URL
import homebasis.support.mapper
import homebasis.support.sharedServer
import io.kotest.assertions.withClue
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.collections.shouldContainAll
import io.kotest.matchers.shouldBe
import java.util.zip.GZIPInputStream

class HeadersTest : FunSpec({
    val client = sharedServer.client

    test("successes and errors carry the security headers") {
        val expectedHeaders = mapOf(
            "Cache-Control" to "no-store",
            "Cross-Origin-Opener-Policy" to "same-origin",
            "Referrer-Policy" to "no-referrer",
            "Strict-Transport-Security" to "max-age=31536000",
            "X-Content-Type-Options" to "nosniff",
            "X-Frame-Options" to "DENY",
        )

        for (route in listOf("GET /health", "GET /account", "GET /unknown", "POST /auth/sign-in", "PUT /health")) {
            val response = client.sendRequest(route)
            withClue(route) { expectedHeaders.mapValues { response.getHeader(it.key) } shouldBe expectedHeaders }
        }
    }

    test("the content security policy allows no inline script, eval, framing or other origin") {
        val directives = client.sendRequest("GET /").getHeader("Content-Security-Policy")!!.split("; ")

        directives shouldContainAll listOf(
            "default-src 'none'",
            "script-src 'self' 'wasm-unsafe-eval'",
            "connect-src 'self'",
            "frame-ancestors 'none'",
        )
        directives.filter { "*" in it || "http" in it }.shouldBeEmpty()
    }

    test("CORS allows only the origin in PUBLIC_URL") {
        fun getAllowedOrigin(origin: String) = client.withHeader("Origin", origin)
            .withHeader("Access-Control-Request-Method", "GET")
            .sendRequest("OPTIONS /account").getHeader("Access-Control-Allow-Origin")

        getAllowedOrigin(PUBLIC_URL) shouldBe PUBLIC_URL
        getAllowedOrigin("https://other.example") shouldBe null
    }

    test("a 401 is readable across origins, so that the app can refresh its session") {
        val response = client.withHeader("Origin", PUBLIC_URL).sendRequest("GET /account")

        response.shouldHaveStatus(401).getHeader("Access-Control-Allow-Origin") shouldBe PUBLIC_URL
    }

    for (rowCount in listOf(10, 1_000)) {
        test("a response of $rowCount rows is compressed on request") {
            val property = sharedServer.signUp().createProperty()
            property.saveRows(*Array(rowCount) { property.buildChild("expenses", "notes" to "a".repeat(1_000)) })
            val gzipClient = property.client.withHeader("Accept-Encoding", "gzip")

            val response = gzipClient.sendRequest("GET ${property.recordsPath}")

            response.getHeader("Content-Encoding") shouldBe "gzip"
            mapper.readTree(GZIPInputStream(response.bytes.inputStream()))["rows"]["expenses"].size() shouldBe rowCount
        }
    }
})
