package homebasis.http

import java.util.concurrent.Semaphore

/** Bounds the number of requests that run a memory-intensive step at once. The others wait in arrival order. */
class ConcurrencyLimiter(maxConcurrent: Int) {
    private val permits = Semaphore(maxConcurrent, true)

    fun <T> withPermit(block: () -> T): T {
        permits.acquire()
        try {
            return block()
        } finally {
            permits.release()
        }
    }
}
