package homebasis.files

import java.io.InputStream
import java.util.UUID

data class FileKey(val userId: UUID, val documentId: UUID) {
    val storagePath: String get() = "users/$userId/docs/$documentId"
}

/** A file on its way in, which nobody can read yet. Closing it before [keepAs] leaves nothing behind. */
interface IncomingFile : AutoCloseable {
    fun append(bytes: ByteArray, length: Int)

    /** Returns once the bytes would survive a power cut. */
    fun sync()

    /** Gives the file its name in one step, in place of any other. */
    fun keepAs(key: FileKey)
}

/** Documents' bytes. A store that is full or broken throws an IOException. */
interface FileStore {
    fun receive(): IncomingFile

    /** Null when there is no such file. */
    fun open(key: FileKey): InputStream?

    fun holds(key: FileKey, sizeBytes: Long): Boolean

    fun remove(key: FileKey)

    /** The users who have a folder. */
    fun owners(): List<UUID>

    fun removeAllOf(userId: UUID)

    /** Removes the incoming files of servers that died while receiving them. */
    fun removeAbandonedUploads()
}
