package homebasis.files

import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.selectList
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import org.slf4j.LoggerFactory
import java.io.IOException
import java.util.UUID

/** A durable queue: a file is removed after its row's deletion commits, even if the server crashes in between. */
@Singleton
class FileRemovals(private val database: Database, private val fileStore: FileStore) {
    private val log = LoggerFactory.getLogger(javaClass)

    fun enqueueRemovals(handle: Handle, userId: UUID, documentIds: List<UUID>) {
        if (documentIds.isEmpty()) return
        handle.execute(
            "INSERT INTO file_removals SELECT ?, unnest(?::uuid[]) ON CONFLICT DO NOTHING",
            userId,
            documentIds.toTypedArray(),
        )
    }

    fun processRemovals(userId: UUID) = database.inTransaction { handle ->
        val sql = "DELETE FROM file_removals WHERE user_id = ? RETURNING document_id"
        val documentIds = handle.selectList(sql, userId) { getUuid("document_id") }
        for (documentId in documentIds) fileStore.removeFile(FileKey(userId, documentId))
    }

    /** A failed removal stays queued. It delays neither other users' removals nor the server's start. */
    fun processAllRemovals() {
        val sql = "SELECT DISTINCT user_id FROM file_removals"
        val userIds = database.withHandle { it.selectList(sql) { getUuid("user_id") } }
        for (userId in userIds) {
            try {
                processRemovals(userId)
            } catch (exception: IOException) {
                log.error("Removing a file from FILES_DIR failed: {}", exception.toString())
            }
        }
    }
}
