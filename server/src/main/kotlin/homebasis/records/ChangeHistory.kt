package homebasis.records

import homebasis.database.getUuid
import homebasis.database.rows
import org.jdbi.v3.core.Handle
import java.util.UUID

/** What the server remembers about some versions: which it has taken before, and which a later change replaced. */
class ChangeHistory(private val sql: Handle, private val userId: UUID, versions: List<Row>) {
    // A conflict's id is the change that lost.
    private val changeIds =
        (versions.map(Row::changeId) + versions.filter { it.table == Table.CONFLICTS }.map(Row::id)).toTypedArray()
    private val added = mutableListOf<Row>()

    private val seen = sql.rows(
        "SELECT change_id FROM ${eachOf("changes WHERE user_id = ? AND change_id = wanted")}",
        changeIds,
        userId,
    ) { getUuid("change_id") }.toHashSet()

    private val replaced = sql.rows(
        "SELECT row_id, replaces FROM ${eachOf("changes WHERE replaces = wanted")} WHERE user_id = ?",
        changeIds,
        userId,
    ) { getUuid("row_id") to getUuid("replaces") }.toHashSet()

    fun hasSeen(version: Row): Boolean = version.changeId in seen

    fun wasReplaced(rowId: UUID, changeId: UUID): Boolean = rowId to changeId in replaced

    fun add(version: Row) {
        added.add(version)
        seen.add(version.changeId)
        version.replaces?.let { replaced.add(version.id to it) }
    }

    fun save() {
        if (added.isEmpty()) return
        sql.execute(
            "INSERT INTO changes SELECT ?, * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[])",
            userId,
            added.map(Row::changeId).toTypedArray(),
            added.map(Row::id).toTypedArray(),
            added.map(Row::replaces).toTypedArray(),
        )
    }
}
