package homebasis.files

import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.rows
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

/** A file goes only after its row's deletion has committed, and then it goes even if the server crashes. */
@Singleton
class FileRemovals(private val database: Database, private val files: FileStore) {
    fun plan(sql: Handle, userId: UUID, documentIds: List<UUID>) {
        if (documentIds.isEmpty()) return
        sql.execute(
            "INSERT INTO file_removals SELECT ?, unnest(?::uuid[]) ON CONFLICT DO NOTHING",
            userId,
            documentIds.toTypedArray(),
        )
    }

    fun finish(userId: UUID) = database.transaction { sql ->
        sql.rows("DELETE FROM file_removals WHERE user_id = ? RETURNING document_id", userId) { getUuid("document_id") }
            .forEach { files.remove(FileKey(userId, it)) }
    }

    fun finishAll() {
        database.connect { it.rows("SELECT DISTINCT user_id FROM file_removals") { getUuid("user_id") } }
            .forEach(::finish)
    }
}
