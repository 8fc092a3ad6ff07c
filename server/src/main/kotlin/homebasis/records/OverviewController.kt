package homebasis.records

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.accounts.UnauthorizedException
import homebasis.accounts.withAccountLock
import homebasis.database.AccountBatcher
import homebasis.database.DATABASE_EXECUTOR
import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.selectList
import homebasis.database.shortenNetworkTimeout
import homebasis.http.InvalidFieldException
import homebasis.http.json
import homebasis.http.toJsonObject
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Get
import io.micronaut.http.annotation.Put
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import jakarta.inject.Named
import org.jdbi.v3.core.Handle
import java.util.UUID
import java.util.concurrent.CompletableFuture
import java.util.concurrent.ExecutorService

private const val SETTINGS = "settings"

typealias Overview = Map<String, Any?>

/** Account-level sync: the list of properties, and the user's settings. */
@Controller("/account")
class OverviewController(
    private val database: Database,
    private val validator: RowValidator,
    @Named(TaskExecutors.BLOCKING) executor: ExecutorService,
) {
    private val columns = ColumnMapping(ROW_SCHEMAS[SETTINGS])
    private val overviewSql =
        """
        SELECT id, email,
          (SELECT ${columns.buildJsonSql(SETTINGS)} FROM settings WHERE settings.id = users.id) AS settings,
          (SELECT coalesce(json_agg(json_build_object('id', property_id, 'cursor', cursor) ORDER BY property_id), '[]')
           FROM property_revisions WHERE user_id = users.id) AS properties
        FROM users WHERE id = ANY(?::uuid[])
        """
    private val batcher = AccountBatcher<UUID, Overview>(executor) { userIds ->
        database.withHandle { handle ->
            handle.shortenNetworkTimeout()
            readOverviews(handle, userIds)
        }
    }

    @Get(headRoute = false)
    fun getOverview(@RequestAttribute(CALLER) caller: Caller): CompletableFuture<Overview> =
        batcher.submitCall(caller.userId, caller.userId).thenApply { it ?: throw UnauthorizedException() }

    @Put("/settings")
    @ExecuteOn(DATABASE_EXECUTOR)
    fun saveSettings(@RequestAttribute(CALLER) caller: Caller, @Body bytes: ByteArray?): Overview {
        val row = bytes.toJsonObject().path("row")
        validator.validateRow(SETTINGS, row)?.let { throw InvalidFieldException(it.field, it.message) }
        if (row["id"].textValue() != "${caller.userId}") {
            throw InvalidFieldException("id", "The settings' id must be the user's.")
        }
        return database.withAccountLock(caller.userId) { handle ->
            val isLater = "(excluded.updated_at, excluded.change_id) > (settings.updated_at, settings.change_id)"
            handle.upsert(SETTINGS, "id", listOf(columns.toColumns(row)), onlyIf = isLater)
            val overview = readOverviews(handle, listOf(caller.userId)).getValue(caller.userId)
            overview + ("accepted" to listOf(row["changeId"]))
        }
    }

    /** A deleted user is omitted. */
    private fun readOverviews(handle: Handle, userIds: List<UUID>): Map<UUID, Overview> =
        handle.selectList(overviewSql, userIds.toTypedArray()) {
            val userId = getUuid("id")
            userId to mapOf(
                "userId" to userId,
                "email" to getString("email"),
                "serverTime" to getServerTime(),
                SETTINGS to getString("settings")?.let(json::readTree),
                "properties" to json.readTree(getString("properties")),
            )
        }.toMap()
}
