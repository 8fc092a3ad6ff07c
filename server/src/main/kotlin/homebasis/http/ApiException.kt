package homebasis.http

import com.fasterxml.jackson.annotation.JsonInclude
import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpResponse
import io.micronaut.http.HttpStatus
import io.micronaut.http.MediaType

/** The body of every error response. The app shows [message] to the user. */
@JsonInclude(JsonInclude.Include.NON_NULL)
data class ApiError(val code: String, val message: String, val field: String? = null)

/** An expected error. Throwing it rolls back the transaction and determines the response. */
open class ApiException(
    val status: HttpStatus,
    code: String,
    message: String,
    field: String? = null,
    private val retryAfterSeconds: Long? = null,
) : RuntimeException(code, null, false, false) {
    val error: ApiError = ApiError(code, message, field)

    fun toResponse(): HttpResponse<ApiError> = HttpResponse.status<ApiError>(status)
        .contentType(MediaType.APPLICATION_JSON_TYPE)
        .apply { if (retryAfterSeconds != null) header(HttpHeaders.RETRY_AFTER, "$retryAfterSeconds") }
        .body(error)
}

open class InvalidFieldException(field: String, message: String) :
    ApiException(HttpStatus.BAD_REQUEST, "invalid", message, field)

class RequestTooLargeException(
    message: String = "The request is larger than the server accepts.",
    field: String = "body",
) : ApiException(HttpStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message, field)

class StorageFullException :
    ApiException(HttpStatus.INSUFFICIENT_STORAGE, "storage_full", "The server has no room right now. Try again later.")

class NotFoundException : ApiException(HttpStatus.NOT_FOUND, "not_found", "There is nothing at this address.")
