package homebasis.support

import io.kotest.assertions.nondeterministic.until
import java.util.concurrent.Callable
import java.util.concurrent.Executors
import kotlin.time.Duration.Companion.seconds

fun <T> runConcurrently(count: Int, task: (index: Int) -> T): List<T> {
    val executor = Executors.newFixedThreadPool(count)
    try {
        return executor.invokeAll(List(count) { Callable { task(it) } }).map { it.get() }
    } finally {
        executor.shutdown()
    }
}

suspend fun waitUntil(condition: () -> Boolean) = until(30.seconds) { condition() }

fun TestServer.listTemporaryFiles() = listFiles().filter { it.startsWith("incoming/") }

/** An upload that the server has begun to store, with its last byte unsent. */
class PausedUpload(private val request: RawRequest, private val lastByte: Byte) : AutoCloseable by request {
    /** Returns the response status. */
    fun finishUpload() = request.writeBytes(byteArrayOf(lastByte)).readStatus()
}

suspend fun TestServer.startPausedUpload(client: ApiClient, document: TestRow, file: ByteArray): PausedUpload {
    val request = client.openRequest("PUT /documents/${document.id}", "Content-Length" to file.size)
    request.writeBytes(file.copyOf(file.size - 1))
    waitUntil { listTemporaryFiles().isNotEmpty() }
    return PausedUpload(request, file.last())
}
