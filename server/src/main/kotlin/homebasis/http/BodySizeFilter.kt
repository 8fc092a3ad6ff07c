package homebasis.http

import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpRequest
import io.micronaut.http.HttpStatus
import io.micronaut.http.annotation.RequestFilter
import io.micronaut.http.annotation.ServerFilter

const val MAX_BATCH_BODY_BYTES = 8 * 1024 * 1024
private const val MAX_ACCOUNT_BODY_BYTES = 16 * 1024

/** Rejects an oversized body by its Content-Length, before it is buffered. */
@ServerFilter
class BodySizeFilter {
    @RequestFilter("/auth/**", "/account/**")
    fun checkAccountBodySize(request: HttpRequest<*>) {
        if (request.headers.contains(HttpHeaders.TRANSFER_ENCODING)) {
            throw ApiException(HttpStatus.LENGTH_REQUIRED, "invalid", "Send a Content-Length header.", "body")
        }
        if (request.contentLength > MAX_ACCOUNT_BODY_BYTES) throw RequestTooLargeException()
    }

    @RequestFilter("/properties/**")
    fun checkBatchBodySize(request: HttpRequest<*>) {
        if (request.contentLength > MAX_BATCH_BODY_BYTES) throw RequestTooLargeException()
    }
}
