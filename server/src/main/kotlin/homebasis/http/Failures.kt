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

/** Answers for whatever a filter or a controller throws. */
@Singleton
class FailureHandler : ExceptionHandler<Throwable, HttpResponse<Problem>> {
    private val log = LoggerFactory.getLogger(javaClass)

    override fun handle(request: HttpRequest<*>, failure: Throwable): HttpResponse<Problem> =
        (failure as? Refusal ?: report(failure)).toResponse()

    private fun report(failure: Throwable): Refusal = if (failure.isDatabaseOutage()) {
        log.warn("PostgreSQL is unavailable: {}", failure.kinds())
        val message = "The server cannot reach its database. Try again in a moment."
        Refusal(HttpStatus.SERVICE_UNAVAILABLE, "database_unavailable", message)
    } else {
        log.error("A request failed: {}{}", failure.kinds(), failure.stackTrace.joinToString("") { "\n\tat $it" })
        Refusal(HttpStatus.INTERNAL_SERVER_ERROR, "server_error", "Something went wrong on the server. Try again.")
    }
}

/** Gives the errors that Micronaut raises by itself the same shape as ours. */
@Singleton
class FrameworkProblems : ErrorResponseProcessor<Problem> {
    override fun processResponse(context: ErrorContext, response: MutableHttpResponse<*>): MutableHttpResponse<Problem> {
        val problem = when (response.status) {
            HttpStatus.REQUEST_ENTITY_TOO_LARGE -> tooLarge().problem
            HttpStatus.NOT_FOUND, HttpStatus.METHOD_NOT_ALLOWED -> notFound().problem
            else -> Problem("invalid", "The server could not read the request.")
        }
        return response.contentType(MediaType.APPLICATION_JSON_TYPE).body(problem)
    }
}

/** A failure and its causes for the log, without their messages, which may quote what a user sent. */
fun Throwable.kinds(): String = generateSequence(this, Throwable::cause).joinToString(", caused by ") {
    it.javaClass.name + if (it is SQLException) " (SQLSTATE ${it.sqlState})" else ""
}

private fun Throwable.isDatabaseOutage(): Boolean = this is ConnectionException ||
    (this is SQLException && sqlState?.take(2) in OUTAGE_STATES) ||
    listOfNotNull(cause, *suppressed).any { it.isDatabaseOutage() }
