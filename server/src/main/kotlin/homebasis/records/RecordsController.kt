package homebasis.records

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.database.DATABASE_EXECUTOR
import homebasis.http.ConcurrencyLimiter
import homebasis.http.MAX_BATCH_BODY_BYTES
import homebasis.http.buildJsonResponse
import homebasis.http.parsePathId
import homebasis.http.readJsonObject
import homebasis.http.withBufferedBody
import io.micronaut.http.HttpResponse
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Get
import io.micronaut.http.annotation.PathVariable
import io.micronaut.http.annotation.Put
import io.micronaut.http.annotation.QueryValue
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import java.io.InputStream

@Controller("/properties/{id}/records")
class RecordsController(private val sync: PropertySync, private val validator: RowValidator) {
    // A parsed batch takes several times its size in heap. Large batches have their own, lower limit, so that they
    // neither exhaust the heap nor delay single edits.
    private val smallBatchLimiter = ConcurrencyLimiter(maxConcurrent = 6)
    private val largeBatchLimiter = ConcurrencyLimiter(maxConcurrent = 2)

    @Get(headRoute = false)
    @ExecuteOn(DATABASE_EXECUTOR)
    fun pullRows(
        @RequestAttribute(CALLER) caller: Caller,
        @PathVariable id: String,
        @QueryValue cursor: String?,
    ): HttpResponse<*> = buildJsonResponse { sync.pullRows(PropertyKey(caller.userId, parsePathId(id)), cursor, it) }

    @Put
    @ExecuteOn(TaskExecutors.BLOCKING)
    fun pushChanges(
        @RequestAttribute(CALLER) caller: Caller,
        @PathVariable id: String,
        @Body body: InputStream?,
    ): HttpResponse<*> {
        val property = PropertyKey(caller.userId, parsePathId(id))
        return withBufferedBody(body ?: InputStream.nullInputStream(), MAX_BATCH_BODY_BYTES) { buffer ->
            val limiter = if (buffer.isOnDisk) largeBatchLimiter else smallBatchLimiter
            limiter.withPermit {
                val batch = Batch(buffer.openStream().readJsonObject(), property.propertyId, validator)
                buildJsonResponse { sync.pushChanges(property, batch, it) }
            }
        }
    }
}
