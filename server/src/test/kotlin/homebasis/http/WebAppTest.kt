package homebasis.http

import homebasis.support.TestProperty
import homebasis.support.TestServer
import homebasis.support.generateId
import io.kotest.assertions.withClue
import io.kotest.core.spec.style.FunSpec
import io.kotest.engine.spec.tempdir
import io.kotest.matchers.ints.shouldBeLessThan
import io.kotest.matchers.shouldBe
import io.kotest.matchers.string.shouldContain

class WebAppTest : FunSpec({
    val directory = tempdir()
    val contentsByPath = mapOf(
        "outside.txt" to "outside WEB_DIR",
        "web/index.html" to "<html>",
        "web/_expo/static/main-1a2b.js" to "uncompressed",
        "web/_expo/static/main-1a2b.js.br" to "brotli",
        "web/_expo/static/main-1a2b.js.gz" to "gzip",
        "web/.well-known/apple-app-site-association" to "{}",
        "web/.well-known/assetlinks.json" to "[]",
    )
    for ((path, content) in contentsByPath) directory.resolve(path).apply { parentFile.mkdirs() }.writeText(content)
    val server = autoClose(TestServer("WEB_DIR" to "$directory/web"))
    val browser = server.client.withHeader("Accept", "text/html,application/xhtml+xml,*/*;q=0.8")

    test("the root and deep links serve index.html, which must be revalidated") {
        for (path in listOf("/", "/homes/${generateId()}/documents", "/mail-link?purpose=sign-up&token=1")) {
            val response = browser.sendRequest("GET $path").shouldHaveStatus(200)

            response.text shouldBe "<html>"
            response.getHeader("Cache-Control") shouldBe "no-cache"
        }
    }

    test("a page carries the content security policy") {
        browser.sendRequest("GET /").getHeader("Content-Security-Policy") shouldContain "default-src 'none'"
    }

    test("a matching ETag gets a 304") {
        val etag = browser.sendRequest("GET /").getHeader("ETag")!!

        browser.withHeader("If-None-Match", etag).sendRequest("GET /").shouldHaveStatus(304)
    }

    test("a hashed file is immutable") {
        server.client.sendRequest("GET /_expo/static/main-1a2b.js").getHeader("Cache-Control") shouldContain "immutable"
    }

    test("the best precompressed variant that the client accepts is served") {
        val expectedByEncoding = mapOf("gzip, br" to "brotli", "gzip, br;q=0" to "gzip", "identity" to "uncompressed")

        for ((encoding, expected) in expectedByEncoding) {
            val client = server.client.withHeader("Accept-Encoding", encoding)
            client.sendRequest("GET /_expo/static/main-1a2b.js").text shouldBe expected
        }
    }

    test("the deep link association files are served as JSON") {
        for (name in listOf("apple-app-site-association", "assetlinks.json")) {
            val response = server.client.sendRequest("GET /.well-known/$name").shouldHaveStatus(200)

            response.getHeader("Content-Type") shouldBe "application/json"
        }
    }

    test("a missing file gets a 404, not index.html") {
        for (path in listOf("/_expo/static/main-old.js", "/.well-known/absent")) {
            browser.sendRequest("GET $path").shouldHaveError(404, "not_found")
        }
    }

    test("a file outside WEB_DIR is not served") {
        for (path in listOf("/../outside.txt", "/%2e%2e/outside.txt", "/_expo/..%2f..%2foutside.txt")) {
            withClue(path) { server.client.openRequest("GET $path").readStatus() shouldBe 404 }
        }
    }

    test("a malformed Accept header never gets a 500") {
        for (value in listOf("x", "a/b;q=x,c/d;q=y")) {
            server.client.openRequest("GET /settings", "Accept" to value).readStatus() shouldBeLessThan 500
        }
    }

    test("the API's own 404 is not replaced") {
        TestProperty(server.signUp().client).pullRows().shouldHaveError(404, "unknown_property")
    }
})
