package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import java.util.UUID

private val FILE_FIELDS = listOf("sha256", "sizeBytes", "mime")

/**
 * Decides, in memory, what a batch of changes does to one property.
 *
 * [stored] holds the current version of each row that the batch names, and the conflicts about those rows.
 */
class Merge(
    private val propertyId: UUID,
    stored: List<StoredRow>,
    private val history: ChangeHistory,
    private val usage: Usage,
) {
    private val elsewhere = stored.filter { it.propertyId != propertyId }.mapTo(HashSet()) { it.row.key }
    private val current = stored.filter { it.propertyId == propertyId }.associateTo(HashMap()) { it.row.key to it.row }
    private val conflictsBySubject =
        current.values.filter { it.table == Table.CONFLICTS }.groupByTo(HashMap(), Row::subject, Row::key)
    private val changed = LinkedHashMap<RowKey, Row>()

    /** The versions to store. */
    val winners: Collection<Row> get() = changed.values

    /** What they add to the account. */
    var growth: Usage = Usage()
        private set

    val property: Row? get() = current[RowKey(Table.PROPERTIES, propertyId)]

    /** Null when the change is accepted, which a repeat and a loser are too. */
    fun apply(change: Row): Fault? {
        if (property?.erased == true || history.hasSeen(change)) return null
        val existing = current[change.key]
        faultIn(change, existing)?.let { return it }
        history.add(change)
        val wins = existing == null || change.beats(existing)
        if (wins) put(change)
        if (change.table == Table.CONFLICTS) {
            closeSettledConflicts(change.subject)
        } else {
            (if (wins) existing else change)?.let(::keepLoser)
            closeSettledConflicts(change.key)
        }
        return null
    }

    private fun faultIn(change: Row, existing: Row?): Fault? {
        if (change.key in elsewhere) return fieldFault("propertyId", "cannot change")
        if (property == null && change.table != Table.PROPERTIES) {
            return Fault("propertyId", "The server refused the property that this belongs to.")
        }
        if (existing == null) return usage.plus(growth).faultInAdding(growthOf(change))
        if (change.deleted || existing.finality > 0) return null
        FILE_FIELDS.find { change.fields[it] != existing.fields[it] }?.let { return fieldFault(it, "cannot change") }
        val mayConflict = change.replaces != existing.changeId
        return usage.plus(growth).faultInAdding(Usage(rows = if (mayConflict) 1 else 0))
    }

    private fun keepLoser(loser: Row) {
        val winner = current.getValue(loser.key)
        if (winner.deleted && loser.deleted) return
        if (isSettled(winner, loser.changeId, loser.fields) || RowKey(Table.CONFLICTS, loser.changeId) in current) return
        put(conflictKeeping(loser, propertyId))
    }

    private fun closeSettledConflicts(subject: RowKey) {
        val winner = current[subject] ?: return
        for (conflict in conflictsBySubject[subject].orEmpty().map(current::getValue)) {
            // One that a device closed still holds its copy, which "Delete forever" must take too.
            val lingers = !conflict.deleted || (winner.erased && !conflict.loser.isEmpty)
            if (lingers && isSettled(winner, conflict.id, conflict.loser)) put(conflict.closedAndBlank())
        }
    }

    /** Whether the user has nothing to choose between the winner and a version that lost. */
    private fun isSettled(winner: Row, loserChangeId: UUID, loserFields: ObjectNode): Boolean = winner.finality > 0 ||
        history.wasReplaced(winner.id, loserChangeId) ||
        // After a restore the loser may be the current version again, until its winner is sent a second time.
        (winner.changeId != loserChangeId && winner.saysTheSameAs(loserFields))

    private fun put(row: Row) {
        growth += growthOf(row)
        if (row.table == Table.CONFLICTS) conflictsBySubject.getOrPut(row.subject, ::ArrayList).add(row.key)
        current[row.key] = row
        changed[row.key] = row
    }

    private fun growthOf(row: Row): Usage = when (val existing = current[row.key]) {
        null -> Usage(if (row.table == Table.PROPERTIES) 1 else 0, 1, row.documentBytes)
        else -> Usage(documentBytes = row.documentBytes - existing.documentBytes)
    }
}
