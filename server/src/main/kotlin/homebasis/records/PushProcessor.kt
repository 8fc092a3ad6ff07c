package homebasis.records

import homebasis.database.LookupKey
import homebasis.files.FileRemovals
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

/** [position] includes the push. It is null if the property's first version was refused. */
class PushResult(
    val acceptedChangeIds: List<String>,
    val refused: List<Change>,
    val position: SyncPosition?,
    val hasFileRemovals: Boolean,
)

/** Merges pushes with the stored rows and writes the winners. The pushes share each SQL statement. */
@Singleton
class PushProcessor(private val fileRemovals: FileRemovals) {
    /**
     * [pushes] must have different users, whose account locks were taken before [positions] was read. Returns the
     * results by user id.
     */
    fun applyPushes(handle: Handle, pushes: List<Push>, positions: Map<UUID, SyncPosition>): Map<UUID, PushResult> {
        val pushesByUser = pushes.associateBy(Push::userId)
        check(pushesByUser.size == pushes.size) { "pushes has more than one push for a user id" }

        val storedRows = handle.readRows(
            pushesByUser.mapValues { (_, push) -> collectAffectedKeys(push) },
            erasedRowKeys = pushes.map { LookupKey(it.userId, it.property.propertyId) },
        )
        val histories = handle.readChangeHistories(
            pushesByUser.mapValues { (userId, push) ->
                push.versions + storedRows[userId].orEmpty().map(StoredRow::row)
            },
        )
        val usages by lazy { handle.readUsages(pushesByUser.keys) }
        val merges = pushesByUser.mapValues { (userId, push) ->
            Merge(push.property, userId in positions, storedRows[userId].orEmpty(), histories.getValue(userId)) {
                usages[userId] ?: Usage()
            }
        }
        val outcomes = pushesByUser.mapValues { (userId, push) -> applyChanges(merges.getValue(userId), push.batch) }

        handle.saveChangeHistories(histories.values)
        val changedMerges = merges.values.filter { it.winners.isNotEmpty() }
        val newRevisions = handle.createRevisions(changedMerges.associate { it.propertyKey to it.usageDelta })
        val userIdsWithRemovals = saveWinners(handle, changedMerges, newRevisions)

        return outcomes.mapValues { (userId, changes) ->
            val (refused, accepted) = changes.partition { it is RefusedChange }
            val newPosition = newRevisions[userId]?.let { SyncPosition(it, positions[userId]?.sinceRevision) }
            PushResult(
                accepted.map(Change::changeId),
                refused,
                position = newPosition ?: positions[userId],
                hasFileRemovals = userId in userIdsWithRemovals,
            )
        }
    }

    /** Changes to the property row are applied first, because no other row can be stored without it. */
    private fun applyChanges(merge: Merge, batch: Batch): List<Change> {
        if (!merge.hasProperty && !batch.hasPropertyChange) throw UnknownPropertyException()
        val (propertyChanges, otherChanges) =
            batch.changes.partition { it is ValidChange && it.row.table == Table.PROPERTIES }
        return (propertyChanges + otherChanges).map { change ->
            val error = if (change is ValidChange) merge.applyChange(change.row) else null
            if (error == null) change else RefusedChange(change.changeId, error)
        }
    }

    /** Returns the ids of the users for whom it enqueued file removals. */
    private fun saveWinners(handle: Handle, merges: List<Merge>, newRevisions: Map<UUID, LatestRevision>): Set<UUID> {
        val revisions = mutableListOf<Revision>()
        val userIdsWithRemovals = mutableSetOf<UUID>()
        for (merge in merges) {
            val userId = merge.propertyKey.userId
            val erasedProperty = merge.erasedProperty
            val deletedDocumentIds = when (erasedProperty) {
                null -> merge.winners.filter { it.table == Table.DOCUMENTS && it.deleted }.map(Row::id)
                else -> handle.removeAllRows(merge.propertyKey)
            }
            fileRemovals.enqueueRemovals(handle, userId, deletedDocumentIds)
            if (deletedDocumentIds.isNotEmpty()) userIdsWithRemovals.add(userId)
            val rows = erasedProperty?.let(::listOf) ?: merge.winners
            revisions.add(Revision(merge.propertyKey, newRevisions.getValue(userId).number, rows))
        }
        handle.writeRevisions(revisions)
        return userIdsWithRemovals
    }

    private fun collectAffectedKeys(push: Push): Set<RowKey> = buildSet {
        addAll(push.versions.map(Row::key))
        addAll(push.versions.filter { it.table == Table.CONFLICTS }.map(Row::targetKey))
    }
}
