package homebasis.http

import homebasis.database.Database
import homebasis.database.hasRows
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Get
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn

@Controller("/health")
@ExecuteOn(TaskExecutors.BLOCKING)
class HealthController(private val database: Database) {
    @Get
    fun checkHealth(): Map<String, String> {
        database.withHandle { it.hasRows("SELECT 1") }
        return mapOf("status" to "ok")
    }
}
