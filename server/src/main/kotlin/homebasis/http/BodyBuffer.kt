package homebasis.http

import io.micronaut.http.body.ByteBody
import io.micronaut.http.exceptions.ContentLengthExceededException
import org.slf4j.LoggerFactory
import java.io.ByteArrayOutputStream
import java.io.IOException
import java.io.InputStream
import java.nio.channels.Channels
import java.nio.channels.FileChannel
import java.nio.file.Files
import java.nio.file.StandardOpenOption.DELETE_ON_CLOSE
import java.nio.file.StandardOpenOption.READ
import java.nio.file.StandardOpenOption.WRITE
import java.util.concurrent.CompletableFuture

private const val MAX_REQUEST_BYTES_IN_MEMORY = 64 * 1024

private class IncompleteBodyException : InvalidFieldException("body", "The request's body is incomplete.")

/** Reads the whole body into memory without blocking. The caller must have checked its length. */
fun ByteBody.readBytesAsync(): CompletableFuture<ByteArray> =
    buffer().handle { body, _ -> body?.toByteArray() ?: throw IncompleteBodyException() }

/** Reads [body] to its end before it calls [block], so that a slow client holds nothing that [block] acquires. */
fun <T> withBufferedBody(body: InputStream, maxBytes: Int, block: (BodyBuffer) -> T): T =
    BodyBuffer(MAX_REQUEST_BYTES_IN_MEMORY).use { buffer ->
        val sizeBytes = try {
            body.use { it.copyTo(buffer) }
        } catch (exception: IOException) {
            if (exception.cause is ContentLengthExceededException) throw RequestTooLargeException()
            throw IncompleteBodyException()
        }
        if (sizeBytes > maxBytes) throw RequestTooLargeException()
        block(buffer)
    }

/** Keeps up to [maxBytesInMemory] in memory. Larger content goes to an unlinked temporary file. */
class BodyBuffer(private val maxBytesInMemory: Int) : ByteArrayOutputStream() {
    private val file = lazy { FileChannel.open(Files.createTempFile("body", null), READ, WRITE, DELETE_ON_CLOSE) }

    val isOnDisk: Boolean get() = file.isInitialized()

    override fun write(bytes: ByteArray, offset: Int, length: Int) {
        if (size() + length > maxBytesInMemory) flushToFile()
        super.write(bytes, offset, length)
    }

    /** Closing the stream also releases the temporary file. */
    fun openStream(): InputStream {
        if (!isOnDisk) return buf.inputStream(0, count)
        flushToFile()
        return Channels.newInputStream(file.value.position(0))
    }

    override fun close() {
        if (isOnDisk) file.value.close()
    }

    private fun flushToFile() {
        try {
            writeTo(Channels.newOutputStream(file.value))
        } catch (exception: IOException) {
            LoggerFactory.getLogger(javaClass).error("Writing to java.io.tmpdir failed: {}", exception.toString())
            throw StorageFullException()
        }
        reset()
    }
}
