package homebasis.http

import homebasis.settings.Settings
import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpMethod
import io.micronaut.http.HttpRequest
import io.micronaut.http.HttpResponse
import io.micronaut.http.HttpStatus
import io.micronaut.http.MediaType
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Error
import io.micronaut.http.annotation.Produces
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import java.io.File

private val HASHED_FOLDERS = listOf("/_expo/static/", "/assets/")
private val ENCODING_SUFFIXES = mapOf("br" to ".br", "gzip" to ".gz")
private val TYPES_BY_ENDING = mapOf(
    ".html" to "text/html; charset=utf-8",
    ".js" to "text/javascript; charset=utf-8",
    ".mjs" to "text/javascript; charset=utf-8",
    ".wasm" to "application/wasm",
    ".webmanifest" to "application/manifest+json",
    "apple-app-site-association" to "application/json",
)

/** Serves WEB_DIR at every address that the API does not use. */
@Controller
@ExecuteOn(TaskExecutors.BLOCKING)
class WebAppController(settings: Settings) {
    private val root = settings.webDir?.toFile()

    @Error(status = HttpStatus.NOT_FOUND, global = true)
    @Produces(MediaType.ALL)
    fun serve(request: HttpRequest<*>): HttpResponse<*> {
        if (root == null || request.method !in setOf(HttpMethod.GET, HttpMethod.HEAD)) return notFound().toResponse()
        val path = request.uri.path
        val asked = File(root, path).normalize()
        val wantsPage = path == "/" || ('.' !in path && MediaType.TEXT_HTML_TYPE in request.accept())
        return when {
            asked.startsWith(root) && asked.isFile -> send(request, asked, HASHED_FOLDERS.any(path::startsWith))
            wantsPage -> send(request, File(root, "index.html"), hashed = false)
            else -> notFound().toResponse()
        }
    }

    private fun send(request: HttpRequest<*>, file: File, hashed: Boolean): HttpResponse<*> {
        val accepted = acceptedEncodings(request)
        val compressed = ENCODING_SUFFIXES.mapValues { File(file.path + it.value) }.entries
            .firstOrNull { it.key in accepted && it.value.isFile }
        val version = "W/\"${file.lastModified()}-${file.length()}\""
        val response = HttpResponse.ok<Any>()
            .header(HttpHeaders.CACHE_CONTROL, if (hashed) "public, max-age=31536000, immutable" else "no-cache")
            .header(HttpHeaders.VARY, HttpHeaders.ACCEPT_ENCODING)
            .header(HttpHeaders.ETAG, version)
        if (request.headers[HttpHeaders.IF_NONE_MATCH] == version) return response.status(HttpStatus.NOT_MODIFIED)
        compressed?.let { response.contentEncoding(it.key) }
        return response.contentType(typeOf(file)).body((compressed?.value ?: file).inputStream())
    }

    private fun acceptedEncodings(request: HttpRequest<*>): List<String> =
        request.headers[HttpHeaders.ACCEPT_ENCODING].orEmpty().split(',')
            .filter { it.substringAfter("q=", "1").toDoubleOrNull() != 0.0 }
            .map { it.substringBefore(';').trim() }

    private fun typeOf(file: File): MediaType =
        TYPES_BY_ENDING.entries.firstOrNull { file.name.endsWith(it.key) }?.let { MediaType.of(it.value) }
            ?: MediaType.forExtension(file.extension).orElse(MediaType.APPLICATION_OCTET_STREAM_TYPE)
}
