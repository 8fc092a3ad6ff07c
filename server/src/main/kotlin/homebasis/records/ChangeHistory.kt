package homebasis.records

import homebasis.database.LookupKey
import homebasis.database.buildLookupSql
import homebasis.database.getUuid
import homebasis.database.selectByUser
import homebasis.database.selectList
import homebasis.database.toLookupParameters
import org.jdbi.v3.core.Handle
import java.util.UUID

/** Records which of one account's [changeIds] were already accepted, and which were replaced by a later change. */
class ChangeHistory(handle: Handle, val userId: UUID, changeIds: List<UUID>, storedChangeIds: List<UUID>) {
    private val seenChangeIds = storedChangeIds.toHashSet()
    private val addedVersions = mutableListOf<Row>()
    private val replacedInBatch = HashSet<Pair<UUID, UUID>>()

    // Lazy, because a change that replaces the current version never needs it.
    private val replacedEarlier by lazy { handle.readReplacedVersions(userId, changeIds) }

    val unsavedVersions: List<Row> get() = addedVersions

    fun hasSeen(version: Row): Boolean = version.changeId in seenChangeIds

    fun wasReplaced(rowId: UUID, changeId: UUID): Boolean =
        rowId to changeId in replacedInBatch || rowId to changeId in replacedEarlier

    fun addVersion(version: Row) {
        addedVersions.add(version)
        seenChangeIds.add(version.changeId)
        version.replaces?.let { replacedInBatch.add(version.id to it) }
    }
}

fun Handle.readChangeHistories(versionsByUser: Map<UUID, List<Row>>): Map<UUID, ChangeHistory> {
    // A conflict's id is its loser's `changeId`.
    val changeIdsByUser = versionsByUser.mapValues { (_, versions) ->
        versions.map(Row::changeId) + versions.filter { it.table == Table.CONFLICTS }.map(Row::id)
    }
    val keys = changeIdsByUser.flatMap { (userId, changeIds) -> changeIds.map { LookupKey(userId, it) } }
    // This table's primary key starts with `user_id`, so the lookup needs it too.
    val sql = "SELECT user_id, change_id FROM ${buildLookupSql("changes", "change_id", "user_id = lookup_user_id")}"
    val storedChangeIds = selectByUser(sql, *keys.toLookupParameters()) { getUuid("change_id") }
    return changeIdsByUser.mapValues { (userId, changeIds) ->
        ChangeHistory(this, userId, changeIds, storedChangeIds[userId].orEmpty())
    }
}

fun Handle.saveChangeHistories(histories: Collection<ChangeHistory>) {
    val (userIds, versions) = histories.flatMap { history ->
        history.unsavedVersions.map { history.userId to it }
    }.unzip()
    if (versions.isEmpty()) return
    execute(
        "INSERT INTO changes SELECT * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::uuid[])",
        userIds.toTypedArray(),
        versions.map(Row::changeId).toTypedArray(),
        versions.map(Row::id).toTypedArray(),
        versions.map(Row::replaces).toTypedArray(),
    )
}

/** Returns pairs of row id and change id. */
private fun Handle.readReplacedVersions(userId: UUID, changeIds: List<UUID>): Set<Pair<UUID, UUID>> {
    val sql = "SELECT row_id, replaces FROM ${buildLookupSql("changes", "replaces")}"
    val keys = changeIds.map { LookupKey(userId, it) }
    return selectList(sql, *keys.toLookupParameters()) { getUuid("row_id") to getUuid("replaces") }.toSet()
}
