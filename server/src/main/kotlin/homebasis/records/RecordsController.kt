package homebasis.records

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.database.DATABASE_THREADS
import homebasis.http.bufferedJson
import homebasis.http.pathId
import homebasis.http.toJsonObject
import io.micronaut.http.HttpResponse
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Get
import io.micronaut.http.annotation.PathVariable
import io.micronaut.http.annotation.Put
import io.micronaut.http.annotation.QueryValue
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.scheduling.annotation.ExecuteOn

@Controller("/properties/{id}/records")
@ExecuteOn(DATABASE_THREADS)
class RecordsController(private val sync: PropertySync, private val validator: RowValidator) {
    @Get
    fun pull(
        @RequestAttribute(CALLER) caller: Caller,
        @PathVariable id: String,
        @QueryValue cursor: String?,
    ): HttpResponse<*> = bufferedJson { sync.pull(PropertyKey(caller.userId, pathId(id)), cursor, it) }

    @Put
    fun push(
        @RequestAttribute(CALLER) caller: Caller,
        @PathVariable id: String,
        @Body bytes: ByteArray?,
    ): HttpResponse<*> {
        val property = PropertyKey(caller.userId, pathId(id))
        val batch = Batch(bytes.toJsonObject(), property.propertyId, validator)
        return bufferedJson { sync.push(property, batch, it) }
    }
}
