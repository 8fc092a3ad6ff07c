package homebasis.support

import com.fasterxml.jackson.core.json.JsonWriteFeature
import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.json.JsonMapper
import io.kotest.assertions.withClue
import io.kotest.matchers.shouldBe
import java.net.Socket
import java.net.URI
import java.net.http.HttpClient
import java.net.http.HttpRequest
import java.net.http.HttpRequest.BodyPublishers
import java.net.http.HttpResponse
import java.net.http.HttpResponse.BodyHandlers
import java.time.Duration

private val TIMEOUT = Duration.ofSeconds(60)
private val httpClient = HttpClient.newBuilder().version(HttpClient.Version.HTTP_1_1).build()

/** Escapes non-ASCII characters, so that an unpaired surrogate reaches the server. */
val mapper: JsonMapper = JsonMapper.builder().enable(JsonWriteFeature.ESCAPE_NON_ASCII).build()

fun JsonNode.getText(field: String): String = required(field).textValue()

fun JsonNode.getTexts(field: String) = required(field).map(JsonNode::textValue)

class ApiResponse(private val response: HttpResponse<ByteArray>) {
    val status = response.statusCode()
    val bytes: ByteArray = response.body()
    val text by lazy { bytes.decodeToString() }
    val body: JsonNode by lazy { mapper.readTree(bytes) }

    fun getHeader(name: String): String? = response.headers().firstValue(name).orElse(null)

    fun shouldHaveStatus(expected: Int) = apply { withClue({ text.take(500) }) { status shouldBe expected } }

    fun shouldHaveError(status: Int, code: String, field: String? = null) {
        shouldHaveStatus(status)
        body.getText("code") shouldBe code
        body["field"]?.textValue() shouldBe field
    }
}

data class ApiClient(private val port: Int, private val headers: Map<String, String> = emptyMap()) {
    fun withHeader(name: String, value: String) = copy(headers = headers + (name to value))

    fun withToken(accessToken: String) = withHeader("Authorization", "Bearer $accessToken")

    /**
     * [route] is a method and a path. A [body] that is not a ByteArray is sent as JSON. Every exchange is checked
     * against docs/openapi.yaml.
     */
    fun sendRequest(route: String, body: Any? = null): ApiResponse {
        val (method, path) = route.split(' ')
        val bytes = body?.let { it as? ByteArray ?: mapper.writeValueAsBytes(it) }
        val request = HttpRequest.newBuilder(URI("http://127.0.0.1:$port$path")).timeout(TIMEOUT)
            .method(method, bytes?.let(BodyPublishers::ofByteArray) ?: BodyPublishers.noBody())
        if (body != null) {
            request.header("Content-Type", if (body is ByteArray) "application/octet-stream" else "application/json")
        }
        headers.forEach(request::setHeader)
        val response = ApiResponse(httpClient.send(request.build(), BodyHandlers.ofByteArray()))
        OpenApi.verifyExchange(method, path.substringBefore('?'), bytes, response)
        return response
    }

    /** Sends only the request line and headers, for requests that HttpClient rejects or cannot pause. */
    fun openRequest(route: String, vararg extraHeaders: Pair<String, Any>): RawRequest {
        val allHeaders = mapOf("Host" to "127.0.0.1", "Connection" to "close") + headers + extraHeaders
        val head = "$route HTTP/1.1\r\n" + allHeaders.entries.joinToString("") { "${it.key}: ${it.value}\r\n" } + "\r\n"
        val socket = Socket("127.0.0.1", port).apply { soTimeout = TIMEOUT.toMillis().toInt() }
        return RawRequest(socket).writeBytes(head.toByteArray())
    }
}

class RawRequest(private val socket: Socket) : AutoCloseable by socket {
    fun writeBytes(bytes: ByteArray) = apply { socket.getOutputStream().write(bytes) }

    fun readStatus() = socket.use { it.getInputStream().bufferedReader().readLine().split(' ')[1].toInt() }
}
