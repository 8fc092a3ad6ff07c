package homebasis.records

import homebasis.accounts.withAccountLock
import homebasis.database.Database
import homebasis.files.FileRemovals
import homebasis.http.ApiException
import homebasis.http.json
import homebasis.http.toUuidOrNull
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.io.OutputStream

private class UnknownPropertyException :
    ApiException(HttpStatus.NOT_FOUND, "unknown_property", "The server has no such property.")

/** Reads and writes one property's rows. `output` must be a buffer that is sent only after the commit. */
@Singleton
class PropertySync(
    private val database: Database,
    private val missingFiles: MissingFiles,
    private val fileRemovals: FileRemovals,
) {
    fun pullRows(property: PropertyKey, cursor: String?, output: OutputStream) {
        val missing = database.inSnapshot { handle ->
            val position = handle.findSyncPosition(property, cursor?.toUuidOrNull()) ?: throw UnknownPropertyException()
            writeResponse(handle, property, position, emptyMap(), output)
        }
        if (missing.any(MissingFile::lost)) missingFiles.recordLostFiles(property)
    }

    fun pushChanges(property: PropertyKey, batch: Batch, output: OutputStream) {
        val (hasFileRemovals, missing) = database.withAccountLock(property.userId) { handle ->
            val versions = batch.changes.filterIsInstance<ValidChange>().map(ValidChange::row)
            val stored = handle.readRows(property.userId, collectAffectedKeys(property, versions))
            val history = ChangeHistory(handle, property.userId, versions + stored.map(StoredRow::row))
            val merge = Merge(property.propertyId, stored, history) { handle.readUsage(property.userId) }
            if (merge.property == null && !batch.hasPropertyChange) throw UnknownPropertyException()

            val (refused, accepted) = applyChanges(merge, batch.changes).partition { it is RefusedChange }
            history.saveVersions()
            val hasFileRemovals = saveWinners(handle, property, merge)

            val results = mapOf("accepted" to accepted.map(Change::changeId), "refused" to refused)
            val position = handle.findSyncPosition(property, batch.cursor?.toUuidOrNull())
            hasFileRemovals to writeResponse(handle, property, position, results, output)
        }
        if (hasFileRemovals) fileRemovals.processRemovals(property.userId)
        if (missing.any(MissingFile::lost)) missingFiles.recordLostFiles(property)
    }

    /** Changes to the property row are applied first, because no other row can be stored without it. */
    private fun applyChanges(merge: Merge, changes: List<Change>): List<Change> {
        val (propertyChanges, otherChanges) =
            changes.partition { it is ValidChange && it.row.table == Table.PROPERTIES }
        return (propertyChanges + otherChanges).map { change ->
            val error = if (change is ValidChange) merge.applyChange(change.row) else null
            if (error == null) change else RefusedChange(change.changeId, error)
        }
    }

    /** Returns whether it enqueued file removals. */
    private fun saveWinners(handle: Handle, property: PropertyKey, merge: Merge): Boolean {
        if (merge.winners.isEmpty()) return false
        val writer = RowWriter(handle, property, handle.createRevision(property, merge.usageDelta))
        val erasedProperty = merge.property?.takeIf(Row::erased)
        val deletedDocumentIds = when (erasedProperty) {
            null -> merge.winners.filter { it.table == Table.DOCUMENTS && it.deleted }.map(Row::id)
            else -> writer.removeAllRows()
        }
        writer.writeRows(erasedProperty?.let(::listOf) ?: merge.winners)
        fileRemovals.enqueueRemovals(handle, property.userId, deletedDocumentIds)
        return deletedDocumentIds.isNotEmpty()
    }

    /** [position] is null if the property does not exist, because its first version was refused. */
    private fun writeResponse(
        handle: Handle,
        property: PropertyKey,
        position: SyncPosition?,
        results: Map<String, Any>,
        output: OutputStream,
    ): List<MissingFile> {
        val sinceRevision = position?.sinceRevision
        val missing = missingFiles.findMissingFiles(handle, property, verifyStored = sinceRevision == null)
        val summary = json.writeValueAsString(
            results + mapOf(
                "serverTime" to getServerTime(),
                "cursor" to position?.latestCursor,
                "everything" to (sinceRevision == null),
                "missingFiles" to missing.map(MissingFile::documentId),
            ),
        )
        // PostgreSQL returns the rows as JSON, which is copied to the output without being parsed.
        output.write("""${summary.removeSuffix("}")},"rows":""".toByteArray())
        handle.writeChangedRows(property, sinceRevision ?: 0, output)
        output.write("}".toByteArray())
        return missing
    }

    private fun collectAffectedKeys(property: PropertyKey, versions: List<Row>): Set<RowKey> = buildSet {
        add(RowKey(Table.PROPERTIES, property.propertyId))
        addAll(versions.map(Row::key))
        addAll(versions.filter { it.table == Table.CONFLICTS }.map(Row::targetKey))
    }
}
