package homebasis.records

import homebasis.accounts.withAccountLock
import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.selectList
import homebasis.files.FileKey
import homebasis.files.FileStore
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

/** A non-deleted document with no stored file. It is [lost] if its `storage_path` is still set. */
class MissingFile(val documentId: UUID, val lost: Boolean)

@Singleton
class MissingFiles(private val database: Database, private val fileStore: FileStore) {
    /** Documents that have a `storage_path` are checked against the file store only if [verifyStored] is true. */
    fun findMissingFiles(handle: Handle, property: PropertyKey, verifyStored: Boolean): List<MissingFile> {
        val storageFilter = if (verifyStored) "" else "AND storage_path IS NULL"
        return handle.selectList(
            """
            SELECT id, size_bytes, storage_path IS NOT NULL AS has_path FROM documents
            WHERE property_id = ? AND user_id = ? AND NOT deleted $storageFilter
            """,
            property.propertyId,
            property.userId,
        ) {
            val isStored = fileStore.hasFile(FileKey(property.userId, getUuid("id")), getLong("size_bytes"))
            if (isStored) null else MissingFile(getUuid("id"), lost = getBoolean("has_path"))
        }.filterNotNull()
    }

    /** Clears `storage_path` of lost files and creates a revision, so that devices pull and upload them again. */
    fun recordLostFiles(property: PropertyKey) = database.withAccountLock(property.userId) { handle ->
        val missing = findMissingFiles(handle, property, verifyStored = true)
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
