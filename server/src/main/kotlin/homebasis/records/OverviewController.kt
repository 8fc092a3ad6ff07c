package homebasis.records

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.accounts.findUser
import homebasis.accounts.unauthorized
import homebasis.accounts.writeAccount
import homebasis.database.DATABASE_THREADS
import homebasis.database.Database
import homebasis.database.row
import homebasis.http.invalid
import homebasis.http.json
import homebasis.http.toJsonObject
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Get
import io.micronaut.http.annotation.Put
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.scheduling.annotation.ExecuteOn
import org.jdbi.v3.core.Handle
import java.util.UUID

private const val SETTINGS = "settings"

/** The account-level half of sync: which properties exist, and the user's settings. */
@Controller("/account")
@ExecuteOn(DATABASE_THREADS)
class OverviewController(private val database: Database, private val validator: RowValidator) {
    private val shape = Shape(ROW_SCHEMAS[SETTINGS])
    private val selectSettings = "SELECT ${shape.jsonSql(SETTINGS)} AS body FROM settings WHERE id = ?"

    @Get
    fun read(@RequestAttribute(CALLER) caller: Caller): Map<String, Any?> =
        database.connect { overview(it, caller.userId) }

    @Put("/settings")
    fun saveSettings(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?): Map<String, Any?> {
        val row = bytes.toJsonObject().path("row")
        validator.faultIn(SETTINGS, row)?.let { throw invalid(it.field, it.message) }
        if (row["id"].textValue() != "${caller.userId}") throw invalid("id", "The settings' id must be the user's.")
        return database.writeAccount(caller.userId) { sql ->
            val isLater = "(excluded.updated_at, excluded.change_id) > (settings.updated_at, settings.change_id)"
            sql.upsert(SETTINGS, "id", listOf(shape.toColumns(row)), onlyIf = isLater)
            overview(sql, caller.userId) + ("accepted" to listOf(row["changeId"]))
        }
    }

    private fun overview(sql: Handle, userId: UUID): Map<String, Any?> = mapOf(
        "userId" to userId,
        "email" to (sql.findUser(userId) ?: throw unauthorized()).email,
        "serverTime" to serverTime(),
        SETTINGS to sql.row(selectSettings, userId) { json.readTree(getString("body")) },
        "properties" to sql.propertyCursors(userId),
    )
}
