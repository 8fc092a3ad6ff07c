package homebasis.records

import homebasis.accounts.withAccountLock
import homebasis.database.Database
import homebasis.database.LookupKey
import homebasis.database.buildLookupSql
import homebasis.database.getUuid
import homebasis.database.selectByUser
import homebasis.database.toLookupParameters
import homebasis.files.FileKey
import homebasis.files.FileStore
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

/** A non-deleted document with no stored file. It is [lost] if its `storage_path` is still set. */
class MissingFile(val documentId: UUID, val lost: Boolean)

@Singleton
class MissingFiles(private val database: Database, private val fileStore: FileStore) {
    /**
     * Returns the missing files by user id. Documents that have a `storage_path` are checked against the file store
     * only if [verifyStored] is true.
     */
    fun findMissingFiles(
        handle: Handle,
        properties: List<PropertyKey>,
        verifyStored: Boolean,
    ): Map<UUID, List<MissingFile>> {
        if (properties.isEmpty()) return emptyMap()
        val condition = if (verifyStored) "NOT deleted" else "NOT deleted AND storage_path IS NULL"
        val filesByUser = handle.selectByUser(
            """
            SELECT user_id, id, size_bytes, storage_path IS NOT NULL AS has_path
            FROM ${buildLookupSql("documents", "property_id", condition)}
            """,
            *properties.map { LookupKey(it.userId, it.propertyId) }.toLookupParameters(),
        ) {
            val isStored = fileStore.hasFile(FileKey(getUuid("user_id"), getUuid("id")), getLong("size_bytes"))
            if (isStored) null else MissingFile(getUuid("id"), lost = getBoolean("has_path"))
        }
        return filesByUser.mapValues { (_, files) -> files.filterNotNull() }
    }

    /** Clears `storage_path` of lost files and creates a revision, so that devices pull and upload them again. */
    fun recordLostFiles(property: PropertyKey) = database.withAccountLock(property.userId) { handle ->
        val missing = findMissingFiles(handle, listOf(property), verifyStored = true)[property.userId].orEmpty()
        val lost = missing.filter(MissingFile::lost).map(MissingFile::documentId)
        if (lost.isNotEmpty()) {
            handle.execute(
                "UPDATE documents SET storage_path = NULL WHERE id = ANY(?::uuid[]) AND user_id = ?",
                lost.toTypedArray(),
                property.userId,
            )
            handle.createRevision(property)
        }
    }
}
