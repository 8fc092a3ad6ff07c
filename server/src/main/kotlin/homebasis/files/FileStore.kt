package homebasis.files

import java.io.InputStream
import java.util.UUID

data class FileKey(val userId: UUID, val documentId: UUID) {
    val storagePath: String get() = "users/$userId/docs/$documentId"
}

/** An upload in progress, not yet readable. Closing it before [moveTo] deletes it. */
interface TemporaryFile : AutoCloseable {
    fun append(bytes: ByteArray, length: Int)

    /** Flushes the content to durable storage. */
    fun sync()

    /** Renames the file atomically, replacing any file stored under [key]. */
    fun moveTo(key: FileKey)
}

/** Stores the content of documents. Methods throw IOException when the store is full or unavailable. */
interface FileStore {
    fun createTemporaryFile(): TemporaryFile

    /** Null when there is no such file. */
    fun openFile(key: FileKey): InputStream?

    fun hasFile(key: FileKey, sizeBytes: Long): Boolean

    fun removeFile(key: FileKey)

    /** The ids of the users who have a directory in the store. */
    fun listUserIds(): List<UUID>

    fun removeUserFiles(userId: UUID)

    /** Removes the temporary files of servers that exited during an upload. */
    fun removeOrphanedTemporaryFiles()
}
