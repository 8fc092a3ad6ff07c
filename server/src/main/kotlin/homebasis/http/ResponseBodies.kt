package homebasis.http

import io.micronaut.http.HttpResponse
import io.micronaut.http.MediaType
import java.io.OutputStream
import java.util.UUID

private const val MAX_RESPONSE_BYTES_IN_MEMORY = 1024 * 1024

/** A response body for each user, which is created on first access. */
fun interface ResponseBodies {
    operator fun get(userId: UUID): OutputStream
}

/**
 * Returns the JSON that [write] produces as responses by user id. They are buffered, so that a slow client holds no
 * transaction open.
 */
fun buildJsonResponses(write: (ResponseBodies) -> Unit): Map<UUID, HttpResponse<*>> {
    val buffers = HashMap<UUID, BodyBuffer>()
    try {
        write(ResponseBodies { userId -> buffers.getOrPut(userId) { BodyBuffer(MAX_RESPONSE_BYTES_IN_MEMORY) } })
        return buffers.mapValues { (_, buffer) ->
            val body = if (buffer.isOnDisk) buffer.openStream() else buffer.toByteArray()
            HttpResponse.ok(body).contentType(MediaType.APPLICATION_JSON_TYPE)
        }
    } catch (exception: Exception) {
        buffers.values.forEach(BodyBuffer::close)
        throw exception
    }
}
