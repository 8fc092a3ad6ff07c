package homebasis.http

import com.fasterxml.jackson.annotation.JsonInclude
import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpResponse
import io.micronaut.http.HttpStatus
import io.micronaut.http.MediaType

/** The body of every error. The message is a sentence fit to show to the user. */
@JsonInclude(JsonInclude.Include.NON_NULL)
data class Problem(val code: String, val message: String, val field: String? = null)

/** An expected failure. Throwing it rolls back the transaction and answers the request. */
class Refusal(
    val status: HttpStatus,
    code: String,
    message: String,
    field: String? = null,
    private val retryAfterSeconds: Long? = null,
) : RuntimeException(code, null, false, false) {
    val problem: Problem = Problem(code, message, field)

    fun toResponse(): HttpResponse<Problem> = HttpResponse.status<Problem>(status)
        .contentType(MediaType.APPLICATION_JSON_TYPE)
        .apply { if (retryAfterSeconds != null) header(HttpHeaders.RETRY_AFTER, "$retryAfterSeconds") }
        .body(problem)
}

fun invalid(field: String, message: String): Refusal = Refusal(HttpStatus.BAD_REQUEST, "invalid", message, field)

fun tooLarge(message: String = "The request is larger than the server accepts.", field: String? = null): Refusal =
    Refusal(HttpStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message, field)

fun notFound(): Refusal = Refusal(HttpStatus.NOT_FOUND, "not_found", "There is nothing at this address.")
