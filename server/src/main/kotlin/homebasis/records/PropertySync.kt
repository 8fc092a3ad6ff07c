package homebasis.records

import homebasis.accounts.writeAccount
import homebasis.database.Database
import homebasis.files.FileRemovals
import homebasis.http.Refusal
import homebasis.http.json
import homebasis.http.toUuidOrNull
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.io.OutputStream

/** Sends and receives one property's rows. Replies go to a buffer, and leave it only after the commit. */
@Singleton
class PropertySync(
    private val database: Database,
    private val missingFiles: MissingFiles,
    private val fileRemovals: FileRemovals,
) {
    fun pull(property: PropertyKey, cursor: String?, reply: OutputStream) {
        val missing = database.snapshot { sql ->
            val position = sql.positionOf(property, cursor?.toUuidOrNull()) ?: throw unknownProperty()
            writeReply(sql, property, position, emptyMap(), reply)
        }
        if (missing.any(MissingFile::lost)) missingFiles.reportLost(property)
    }

    fun push(property: PropertyKey, batch: Batch, reply: OutputStream) {
        val (removesFiles, missing) = database.writeAccount(property.userId) { sql ->
            val versions = batch.changes.filterIsInstance<ValidChange>().map(ValidChange::row)
            val stored = sql.readRows(property.userId, keysTouchedBy(versions) + RowKey(Table.PROPERTIES, property.propertyId))
            val history = ChangeHistory(sql, property.userId, versions + stored.map(StoredRow::row))
            val merge = Merge(property.propertyId, stored, history, sql.usageOf(property.userId))
            if (merge.property == null && !batch.namesProperty) throw unknownProperty()

            // The property goes first, since nothing else can be stored without it.
            val outcomes = batch.changes.sortedBy { it !is ValidChange || it.row.table != Table.PROPERTIES }.map { change ->
                (change as? ValidChange)?.let { merge.apply(it.row) }?.let { RefusedChange(change.changeId, it) } ?: change
            }
            history.save()
            val removesFiles = store(sql, property, merge)

            val (refused, accepted) = outcomes.partition { it is RefusedChange }
            val verdicts = mapOf("accepted" to accepted.map(Change::changeId), "refused" to refused)
            val position = sql.positionOf(property, batch.cursor?.toUuidOrNull())
            removesFiles to writeReply(sql, property, position, verdicts, reply)
        }
        if (removesFiles) fileRemovals.finish(property.userId)
        if (missing.any(MissingFile::lost)) missingFiles.reportLost(property)
    }

    /** Returns whether files are to be removed once this has committed. */
    private fun store(sql: Handle, property: PropertyKey, merge: Merge): Boolean {
        if (merge.winners.isEmpty()) return false
        val writer = RowWriter(sql, property, sql.nextRevision(property, merge.growth))
        val erasedProperty = merge.property?.takeIf(Row::erased)
        val goneDocuments = when (erasedProperty) {
            null -> merge.winners.filter { it.table == Table.DOCUMENTS && it.deleted }.map(Row::id)
            else -> writer.removeAll()
        }
        writer.write(erasedProperty?.let(::listOf) ?: merge.winners)
        fileRemovals.plan(sql, property.userId, goneDocuments)
        return goneDocuments.isNotEmpty()
    }

    /** With no [position] the property does not exist, because its first version was refused. */
    private fun writeReply(
        sql: Handle,
        property: PropertyKey,
        position: Position?,
        verdicts: Map<String, Any>,
        reply: OutputStream,
    ): List<MissingFile> {
        val sinceRevision = position?.sinceRevision
        val missing = missingFiles.of(sql, property, thorough = sinceRevision == null)
        val summary = json.writeValueAsString(
            verdicts + mapOf(
                "serverTime" to serverTime(),
                "cursor" to position?.latestCursor,
                "everything" to (sinceRevision == null),
                "missingFiles" to missing.map(MissingFile::documentId),
            ),
        )
        reply.write("""${summary.removeSuffix("}")},"rows":""".toByteArray())
        sql.writeChangedRows(property, sinceRevision ?: 0, reply)
        reply.write("}".toByteArray())
        return missing
    }

    private fun keysTouchedBy(versions: List<Row>): Set<RowKey> =
        versions.mapTo(HashSet(), Row::key) + versions.filter { it.table == Table.CONFLICTS }.map(Row::subject)

    private fun unknownProperty(): Refusal =
        Refusal(HttpStatus.NOT_FOUND, "unknown_property", "The server has no such property.")
}
