package homebasis.http

import io.micronaut.http.HttpRequest
import io.micronaut.http.HttpResponse
import io.micronaut.http.HttpStatus
import io.micronaut.http.MediaType
import io.micronaut.http.MutableHttpResponse
import io.micronaut.http.server.exceptions.ExceptionHandler
import io.micronaut.http.server.exceptions.response.ErrorContext
import io.micronaut.http.server.exceptions.response.ErrorResponseProcessor
import jakarta.inject.Singleton
import org.jdbi.v3.core.ConnectionException
import org.slf4j.LoggerFactory
import java.sql.SQLException

/** SQLSTATE classes: connection lost, out of resources, shut down by an operator. */
private val OUTAGE_STATES = setOf("08", "53", "57")

/** Converts every exception from a filter or a controller to an [ApiError] response. */
@Singleton
class ApiExceptionHandler : ExceptionHandler<Throwable, HttpResponse<ApiError>> {
    private val log = LoggerFactory.getLogger(javaClass)

    override fun handle(request: HttpRequest<*>, exception: Throwable): HttpResponse<ApiError> =
        (exception as? ApiException ?: logAndTranslate(exception)).toResponse()

    private fun logAndTranslate(exception: Throwable): ApiException = if (exception.isDatabaseOutage()) {
        log.warn("PostgreSQL is unavailable: {}", exception.describeCauses())
        val message = "The server cannot reach its database. Try again in a moment."
        ApiException(HttpStatus.SERVICE_UNAVAILABLE, "database_unavailable", message)
    } else {
        val stackTrace = exception.stackTrace.joinToString("") { "\n\tat $it" }
        log.error("A request failed: {}{}", exception.describeCauses(), stackTrace)
        ApiException(HttpStatus.INTERNAL_SERVER_ERROR, "server_error", "Something went wrong on the server. Try again.")
    }
}

/** Formats Micronaut's own error responses as [ApiError]. */
@Singleton
class FrameworkErrorProcessor : ErrorResponseProcessor<ApiError> {
    override fun processResponse(
        context: ErrorContext,
        response: MutableHttpResponse<*>,
    ): MutableHttpResponse<ApiError> {
        val error = when (response.status) {
            HttpStatus.REQUEST_ENTITY_TOO_LARGE -> RequestTooLargeException().error
            HttpStatus.NOT_FOUND, HttpStatus.METHOD_NOT_ALLOWED -> NotFoundException().error
            else -> ApiError("invalid", "The server could not read the request.")
        }
        return response.contentType(MediaType.APPLICATION_JSON_TYPE).body(error)
    }
}

/** The class names in the cause chain, for logging. Messages are omitted, because they can contain user input. */
fun Throwable.describeCauses(): String = generateSequence(this, Throwable::cause).joinToString(", caused by ") {
    it.javaClass.name + if (it is SQLException) " (SQLSTATE ${it.sqlState})" else ""
}

private fun Throwable.isDatabaseOutage(): Boolean = this is ConnectionException ||
    (this is SQLException && sqlState?.take(2) in OUTAGE_STATES) ||
    listOfNotNull(cause, *suppressed).any { it.isDatabaseOutage() }
