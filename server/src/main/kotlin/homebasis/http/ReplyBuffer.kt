package homebasis.http

import io.micronaut.http.HttpResponse
import io.micronaut.http.MediaType
import java.io.ByteArrayOutputStream
import java.io.OutputStream
import java.nio.channels.Channels
import java.nio.channels.FileChannel
import java.nio.file.Files
import java.nio.file.StandardOpenOption.DELETE_ON_CLOSE
import java.nio.file.StandardOpenOption.READ
import java.nio.file.StandardOpenOption.WRITE

private const val MAX_BYTES_IN_MEMORY = 1024 * 1024

/**
 * Answers with the JSON that [write] gives, once it has returned. A large reply waits in a nameless temporary file, so
 * that it fills no memory and a slow reader holds no transaction open.
 */
fun bufferedJson(write: (OutputStream) -> Unit): HttpResponse<*> {
    val buffer = ReplyBuffer()
    val body = runCatching { buffer.also(write).toBody() }.onFailure { buffer.close() }.getOrThrow()
    return HttpResponse.ok(body).contentType(MediaType.APPLICATION_JSON_TYPE)
}

private class ReplyBuffer : ByteArrayOutputStream() {
    private val file = lazy { FileChannel.open(Files.createTempFile("reply", null), READ, WRITE, DELETE_ON_CLOSE) }

    override fun write(bytes: ByteArray, offset: Int, length: Int) {
        if (size() + length > MAX_BYTES_IN_MEMORY) spill()
        super.write(bytes, offset, length)
    }

    fun toBody(): Any {
        if (!file.isInitialized()) return toByteArray()
        spill()
        return Channels.newInputStream(file.value.position(0))
    }

    override fun close() {
        if (file.isInitialized()) file.value.close()
    }

    private fun spill() {
        writeTo(Channels.newOutputStream(file.value))
        reset()
    }
}
