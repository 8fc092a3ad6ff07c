package homebasis.records

import homebasis.accounts.writeAccount
import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.rows
import homebasis.files.FileKey
import homebasis.files.FileStore
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

/** A live document whose bytes the server lacks. It is [lost] if the database still says that they are stored. */
class MissingFile(val documentId: UUID, val lost: Boolean)

@Singleton
class MissingFiles(private val database: Database, private val files: FileStore) {
    /** Unless [thorough], the database's word that a file is stored is taken without a look in the file store. */
    fun of(sql: Handle, property: PropertyKey, thorough: Boolean): List<MissingFile> = sql.rows(
        """
        SELECT id, size_bytes, storage_path IS NOT NULL AS recorded FROM documents
        WHERE property_id = ? AND user_id = ? AND NOT deleted ${if (thorough) "" else "AND storage_path IS NULL"}
        """,
        property.propertyId,
        property.userId,
    ) { MissingFile(getUuid("id"), getBoolean("recorded")) to getLong("size_bytes") }
        .filterNot { (file, sizeBytes) -> files.holds(FileKey(property.userId, file.documentId), sizeBytes) }
        .map { (file) -> file }

    /** Records the property's lost files under a new cursor, so that a device that still has them hears of it. */
    fun reportLost(property: PropertyKey) = database.writeAccount(property.userId) { sql ->
        val lost = of(sql, property, thorough = true).filter(MissingFile::lost).map(MissingFile::documentId)
        if (lost.isNotEmpty()) {
            sql.execute(
                "UPDATE documents SET storage_path = NULL WHERE id = ANY(?::uuid[]) AND user_id = ?",
                lost.toTypedArray(),
                property.userId,
            )
            sql.nextRevision(property)
        }
    }
}
