package homebasis.records

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.accounts.UnauthorizedException
import homebasis.accounts.withAccountLock
import homebasis.database.DATABASE_EXECUTOR
import homebasis.database.Database
import homebasis.database.selectFirst
import homebasis.http.InvalidFieldException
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

/** Account-level sync: the list of properties, and the user's settings. */
@Controller("/account")
@ExecuteOn(DATABASE_EXECUTOR)
class OverviewController(private val database: Database, private val validator: RowValidator) {
    private val columns = ColumnMapping(ROW_SCHEMAS[SETTINGS])
    private val overviewSql =
        """
        SELECT email,
          (SELECT ${columns.buildJsonSql(SETTINGS)} FROM settings WHERE settings.id = users.id) AS settings,
          (SELECT coalesce(json_agg(json_build_object('id', property_id, 'cursor', cursor) ORDER BY property_id), '[]')
           FROM property_revisions WHERE user_id = users.id) AS properties
        FROM users WHERE id = ?
        """

    @Get(headRoute = false)
    fun getOverview(@RequestAttribute(CALLER) caller: Caller): Map<String, Any?> =
        database.withHandle { readOverview(it, caller.userId) }

    @Put("/settings")
    fun saveSettings(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?): Map<String, Any?> {
        val row = bytes.toJsonObject().path("row")
        validator.validateRow(SETTINGS, row)?.let { throw InvalidFieldException(it.field, it.message) }
        if (row["id"].textValue() != "${caller.userId}") {
            throw InvalidFieldException("id", "The settings' id must be the user's.")
        }
        return database.withAccountLock(caller.userId) { handle ->
            val isLater = "(excluded.updated_at, excluded.change_id) > (settings.updated_at, settings.change_id)"
            handle.upsert(SETTINGS, "id", listOf(columns.toColumns(row)), onlyIf = isLater)
            readOverview(handle, caller.userId) + ("accepted" to listOf(row["changeId"]))
        }
    }

    private fun readOverview(handle: Handle, userId: UUID): Map<String, Any?> =
        handle.selectFirst(overviewSql, userId) {
            mapOf(
                "userId" to userId,
                "email" to getString("email"),
                "serverTime" to getServerTime(),
                SETTINGS to getString("settings")?.let(json::readTree),
                "properties" to json.readTree(getString("properties")),
            )
        } ?: throw UnauthorizedException()
}
