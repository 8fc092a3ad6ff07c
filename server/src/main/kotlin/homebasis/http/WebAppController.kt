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

private val HASHED_DIRECTORIES = listOf("/_expo/static/", "/assets/")
private val ENCODING_SUFFIXES = mapOf("br" to ".br", "gzip" to ".gz")
private val MEDIA_TYPES_BY_SUFFIX = mapOf(
    ".html" to "text/html; charset=utf-8",
    ".js" to "text/javascript; charset=utf-8",
    ".mjs" to "text/javascript; charset=utf-8",
    ".wasm" to "application/wasm",
    ".webmanifest" to "application/manifest+json",
    "apple-app-site-association" to "application/json",
)

/** Serves WEB_DIR on every path that has no API route. */
@Controller
@ExecuteOn(TaskExecutors.BLOCKING)
class WebAppController(settings: Settings) {
    private val root = settings.webDirectory?.toFile()

    @Error(status = HttpStatus.NOT_FOUND, global = true)
    @Produces(MediaType.ALL)
    fun serveWebApp(request: HttpRequest<*>): HttpResponse<*> {
        val isRead = request.method == HttpMethod.GET || request.method == HttpMethod.HEAD
        if (root == null || !isRead) return NotFoundException().toResponse()
        val path = request.uri.path
        val requestedFile = File(root, path).normalize()
        val isPageRequest = path == "/" || ('.' !in path && MediaType.TEXT_HTML_TYPE in request.accept())
        val isStaticFile = requestedFile.startsWith(root) && requestedFile.isFile
        return when {
            isStaticFile -> sendFile(request, requestedFile, HASHED_DIRECTORIES.any(path::startsWith))
            isPageRequest -> sendFile(request, File(root, "index.html"), isHashed = false)
            else -> NotFoundException().toResponse()
        }
    }

    private fun sendFile(request: HttpRequest<*>, file: File, isHashed: Boolean): HttpResponse<*> {
        val acceptedEncodings = parseAcceptedEncodings(request)
        val compressed = ENCODING_SUFFIXES.mapValues { File(file.path + it.value) }.entries
            .firstOrNull { it.key in acceptedEncodings && it.value.isFile }
        val etag = "W/\"${file.lastModified()}-${file.length()}\""
        val response = HttpResponse.ok<Any>()
            .header(HttpHeaders.CACHE_CONTROL, if (isHashed) "public, max-age=31536000, immutable" else "no-cache")
            .header(HttpHeaders.VARY, HttpHeaders.ACCEPT_ENCODING)
            .header(HttpHeaders.ETAG, etag)
        if (request.headers[HttpHeaders.IF_NONE_MATCH] == etag) return response.status(HttpStatus.NOT_MODIFIED)
        compressed?.let { response.contentEncoding(it.key) }
        return response.contentType(getMediaType(file)).body((compressed?.value ?: file).inputStream())
    }

    private fun parseAcceptedEncodings(request: HttpRequest<*>): List<String> =
        request.headers[HttpHeaders.ACCEPT_ENCODING].orEmpty().split(',')
            .filter { it.substringAfter("q=", "1").toDoubleOrNull() != 0.0 }
            .map { it.substringBefore(';').trim() }

    private fun getMediaType(file: File): MediaType =
        MEDIA_TYPES_BY_SUFFIX.entries.firstOrNull { file.name.endsWith(it.key) }?.let { MediaType.of(it.value) }
            ?: MediaType.forExtension(file.extension).orElse(MediaType.APPLICATION_OCTET_STREAM_TYPE)
}
