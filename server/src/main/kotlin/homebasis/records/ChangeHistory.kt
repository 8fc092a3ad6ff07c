package homebasis.records

import homebasis.database.getUuid
import homebasis.database.selectList
import org.jdbi.v3.core.Handle
import java.util.UUID

/** Records which of the given versions were already accepted, and which were replaced by a later change. */
class ChangeHistory(private val handle: Handle, private val userId: UUID, versions: List<Row>) {
    // A conflict's id is its loser's `changeId`.
    private val changeIds =
        (versions.map(Row::changeId) + versions.filter { it.table == Table.CONFLICTS }.map(Row::id)).toTypedArray()
    private val unsavedVersions = mutableListOf<Row>()

    private val seenChangeIds = handle.selectList(
        "SELECT change_id FROM ${buildLookupSql("changes WHERE user_id = ? AND change_id = lookup_id")}",
        changeIds,
        userId,
    ) { getUuid("change_id") }.toHashSet()

    private val replacedInBatch = HashSet<Pair<UUID, UUID>>()

    // Lazy, because a change that replaces the current version never needs it.
    private val replacedEarlier by lazy {
        handle.selectList(
            "SELECT row_id, replaces FROM ${buildLookupSql("changes WHERE replaces = lookup_id")} WHERE user_id = ?",
            changeIds,
            userId,
        ) { getUuid("row_id") to getUuid("replaces") }.toSet()
    }

    fun hasSeen(version: Row): Boolean = version.changeId in seenChangeIds

    fun wasReplaced(rowId: UUID, changeId: UUID): Boolean =
        rowId to changeId in replacedInBatch || rowId to changeId in replacedEarlier

    fun addVersion(version: Row) {
        unsavedVersions.add(version)
        seenChangeIds.add(version.changeId)
        version.replaces?.let { replacedInBatch.add(version.id to it) }
    }

    fun saveVersions() {
        if (unsavedVersions.isEmpty()) return
        handle.execute(
            "INSERT INTO changes SELECT ?, * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[])",
            userId,
            unsavedVersions.map(Row::changeId).toTypedArray(),
            unsavedVersions.map(Row::id).toTypedArray(),
            unsavedVersions.map(Row::replaces).toTypedArray(),
        )
    }
}
