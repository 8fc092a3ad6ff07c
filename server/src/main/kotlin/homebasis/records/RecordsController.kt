package homebasis.records

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.database.AccountBatcher
import homebasis.database.DATABASE_EXECUTOR
import homebasis.http.ConcurrencyLimiter
import homebasis.http.MAX_BATCH_BODY_BYTES
import homebasis.http.buildJsonResponses
import homebasis.http.describeCauses
import homebasis.http.parsePathId
import homebasis.http.readBytesAsync
import homebasis.http.readJsonObject
import homebasis.http.withBufferedBody
import io.micronaut.http.HttpRequest
import io.micronaut.http.HttpResponse
import io.micronaut.http.ServerHttpRequest
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Get
import io.micronaut.http.annotation.PathVariable
import io.micronaut.http.annotation.Put
import io.micronaut.http.annotation.QueryValue
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import jakarta.inject.Named
import org.slf4j.LoggerFactory
import java.io.InputStream
import java.util.UUID
import java.util.concurrent.CompletableFuture
import java.util.concurrent.ExecutorService

/** About a dozen rows. A body up to this size is parsed on the event loop. */
private const val MAX_GROUPED_BODY_BYTES = 8 * 1024

@Controller("/properties/{id}/records")
class RecordsController(
    private val sync: PropertySync,
    private val validator: RowValidator,
    @param:Named(TaskExecutors.BLOCKING) private val executor: ExecutorService,
) {
    private val log = LoggerFactory.getLogger(javaClass)
    private val pushBatcher = AccountBatcher(executor, maxRunningGroups = 3, maxGroupSize = 16, ::processPushGroup)

    // A parsed batch takes several times its size in heap. Large batches have their own, lower limit, so that they
    // neither exhaust the heap nor delay small ones.
    private val smallBatchLimiter = ConcurrencyLimiter(maxConcurrent = 6)
    private val largeBatchLimiter = ConcurrencyLimiter(maxConcurrent = 2)

    @Get(headRoute = false)
    @ExecuteOn(DATABASE_EXECUTOR)
    fun pullRows(
        @RequestAttribute(CALLER) caller: Caller,
        @PathVariable id: String,
        @QueryValue cursor: String?,
    ): HttpResponse<*> {
        val request = SyncRequest(PropertyKey(caller.userId, parsePathId(id)), cursor)
        return buildJsonResponses { sync.pullRows(request, it) }.getValue(caller.userId)
    }

    @Put
    fun pushChanges(
        @RequestAttribute(CALLER) caller: Caller,
        @PathVariable id: String,
        request: HttpRequest<*>,
    ): CompletableFuture<HttpResponse<*>> {
        val property = PropertyKey(caller.userId, parsePathId(id))
        val body = (request as ServerHttpRequest<*>).byteBody()
        if (request.contentLength !in 0..MAX_GROUPED_BODY_BYTES) return submitAlone(property, body.toInputStream())
        return body.readBytesAsync().thenCompose { submitToGroup(property, it) }
    }

    private fun submitToGroup(property: PropertyKey, body: ByteArray): CompletableFuture<HttpResponse<*>> =
        pushBatcher.submitCall(property.userId, parsePush(property, body.inputStream())).thenCompose { response ->
            response?.let { CompletableFuture.completedFuture(it) } ?: submitAlone(property, body.inputStream())
        }

    /** A push without a response is repeated alone, which is idempotent. So one push cannot make another fail. */
    private fun processPushGroup(pushes: List<Push>): Map<UUID, HttpResponse<*>> = try {
        buildJsonResponses { sync.pushTogether(pushes, it) }
    } catch (exception: Exception) {
        log.warn("A group of {} pushes failed: {}", pushes.size, exception.describeCauses())
        emptyMap()
    }

    private fun submitAlone(property: PropertyKey, body: InputStream): CompletableFuture<HttpResponse<*>> =
        CompletableFuture.supplyAsync({ processPush(property, body) }, executor)

    private fun processPush(property: PropertyKey, body: InputStream): HttpResponse<*> =
        withBufferedBody(body, MAX_BATCH_BODY_BYTES) { buffer ->
            val limiter = if (buffer.isOnDisk) largeBatchLimiter else smallBatchLimiter
            limiter.withPermit {
                val push = parsePush(property, buffer.openStream())
                buildJsonResponses { sync.pushAlone(push, it) }.getValue(property.userId)
            }
        }

    private fun parsePush(property: PropertyKey, body: InputStream): Push =
        Push(property, Batch(body.readJsonObject(), property.propertyId, validator))
}
