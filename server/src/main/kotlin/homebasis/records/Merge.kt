package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import java.util.UUID

private val FILE_FIELDS = listOf("sha256", "sizeBytes", "mime")

/**
 * Applies a batch of changes to one property, in memory. `stored` holds the current version of each row in the batch,
 * the conflicts that refer to those rows, and the property's row if it is erased.
 */
class Merge(
    val propertyKey: PropertyKey,
    private val isPropertyStored: Boolean,
    stored: List<StoredRow>,
    private val history: ChangeHistory,
    readUsage: () -> Usage,
) {
    private val propertyId = propertyKey.propertyId
    private val propertyRowKey = RowKey(Table.PROPERTIES, propertyId)
    private val usage by lazy(readUsage)
    private val keysInOtherProperties = stored.filter { it.propertyId != propertyId }.mapTo(HashSet()) { it.row.key }
    private val currentVersions =
        stored.filter { it.propertyId == propertyId }.map(StoredRow::row).associateByTo(HashMap(), Row::key)
    private val conflictsByTarget =
        currentVersions.values.filter { it.table == Table.CONFLICTS }.groupByTo(HashMap(), Row::targetKey, Row::key)
    private val changedVersions = LinkedHashMap<RowKey, Row>()

    /** The versions to store. */
    val winners: Collection<Row> get() = changedVersions.values

    /** The change in account usage that storing [winners] causes. */
    var usageDelta: Usage = Usage()
        private set

    val hasProperty: Boolean get() = isPropertyStored || propertyRowKey in currentVersions

    val erasedProperty: Row? get() = currentVersions[propertyRowKey]?.takeIf(Row::erased)

    /** Returns null if [change] is accepted. Duplicates and losing versions count as accepted. */
    fun applyChange(change: Row): FieldError? {
        if (erasedProperty != null || history.hasSeen(change)) return null
        val existing = currentVersions[change.key]
        validateChange(change, existing)?.let { return it }
        history.addVersion(change)
        val isWinner = existing == null || change.winsOver(existing)
        if (isWinner) putVersion(change)
        if (change.table == Table.CONFLICTS) {
            closeResolvedConflicts(change.targetKey)
        } else {
            (if (isWinner) existing else change)?.let(::recordConflict)
            closeResolvedConflicts(change.key)
        }
        return null
    }

    private fun validateChange(change: Row, existing: Row?): FieldError? {
        if (change.key in keysInOtherProperties) return createFieldError("propertyId", "cannot change")
        if (!hasProperty && change.table != Table.PROPERTIES) {
            return FieldError("propertyId", "The server refused the property that this belongs to.")
        }
        if (existing == null) return usage.plus(usageDelta).checkQuota(computeUsageDelta(change))
        if (change.deleted || existing.deletionRank > 0) return null
        val changedFileField = FILE_FIELDS.find { change.fields[it] != existing.fields[it] }
        if (changedFileField != null) return createFieldError(changedFileField, "cannot change")
        val mayConflict = change.replaces != existing.changeId
        return if (mayConflict) usage.plus(usageDelta).checkQuota(Usage(rowCount = 1)) else null
    }

    private fun recordConflict(loser: Row) {
        val winner = currentVersions.getValue(loser.key)
        if (winner.deleted && loser.deleted) return
        if (isResolved(winner, loser.changeId, loser.fields)) return
        if (RowKey(Table.CONFLICTS, loser.changeId) in currentVersions) return
        putVersion(createConflict(loser, propertyId))
    }

    private fun closeResolvedConflicts(targetKey: RowKey) {
        val winner = currentVersions[targetKey] ?: return
        for (conflict in conflictsByTarget[targetKey].orEmpty().map(currentVersions::getValue)) {
            // A conflict closed by a device still holds its `loser`, which erasing the row must also clear.
            val needsClosing = !conflict.deleted || (winner.erased && !conflict.loser.isEmpty)
            if (needsClosing && isResolved(winner, conflict.id, conflict.loser)) putVersion(conflict.toClosedConflict())
        }
    }

    /** Whether the losing version needs no decision from the user. */
    private fun isResolved(winner: Row, loserChangeId: UUID, loserFields: ObjectNode): Boolean =
        winner.deletionRank > 0 ||
            history.wasReplaced(winner.id, loserChangeId) ||
            // After a restore the loser may be the current version again, until its winner is sent a second time.
            (winner.changeId != loserChangeId && winner.hasSameContent(loserFields))

    private fun putVersion(row: Row) {
        usageDelta += computeUsageDelta(row)
        if (row.table == Table.CONFLICTS) conflictsByTarget.getOrPut(row.targetKey, ::ArrayList).add(row.key)
        currentVersions[row.key] = row
        changedVersions[row.key] = row
    }

    private fun computeUsageDelta(row: Row): Usage = when (val existing = currentVersions[row.key]) {
        null -> Usage(if (row.table == Table.PROPERTIES) 1 else 0, 1, row.documentBytes)
        else -> Usage(documentBytes = row.documentBytes - existing.documentBytes)
    }
}
