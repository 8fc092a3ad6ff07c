package homebasis.files

import homebasis.http.toUuidOrNull
import java.io.IOException
import java.io.InputStream
import java.nio.channels.Channels
import java.nio.channels.FileChannel
import java.nio.file.Files
import java.nio.file.NoSuchFileException
import java.nio.file.Path
import java.nio.file.StandardCopyOption.ATOMIC_MOVE
import java.nio.file.StandardOpenOption.CREATE_NEW
import java.nio.file.StandardOpenOption.WRITE
import java.util.UUID
import java.util.concurrent.ConcurrentHashMap
import kotlin.io.path.createParentDirectories
import kotlin.io.path.deleteIfExists
import kotlin.io.path.inputStream
import kotlin.io.path.isDirectory
import kotlin.io.path.listDirectoryEntries
import kotlin.io.path.name

/** Several servers may share the folder. Each holds a lock on the files it is receiving, which dies with it. */
class DiskFileStore(private val root: Path) : FileStore {
    private val incomingFolder = root.resolve("incoming")

    // A process loses its lock by opening and closing the file a second time, so the sweep must know ours by name.
    private val receiving = ConcurrentHashMap.newKeySet<Path>()

    override fun receive(): IncomingFile {
        val path = incomingFolder.resolve("${UUID.randomUUID()}").createParentDirectories()
        receiving.add(path)
        return runCatching { Incoming(path) }.onFailure { receiving.remove(path) }.getOrThrow()
    }

    override fun open(key: FileKey): InputStream? = unlessGone { pathOf(key).inputStream() }

    override fun holds(key: FileKey, sizeBytes: Long): Boolean = pathOf(key).toFile().length() == sizeBytes

    override fun remove(key: FileKey) {
        pathOf(key).deleteIfExists()
    }

    override fun owners(): List<UUID> = entriesOf(root.resolve("users")).mapNotNull { it.name.toUuidOrNull() }

    override fun removeAllOf(userId: UUID) {
        val folder = root.resolve("users/$userId")
        if (!folder.toFile().deleteRecursively()) throw IOException("Could not remove $folder")
    }

    override fun removeAbandonedUploads() {
        for (path in entriesOf(incomingFolder).filterNot(receiving::contains)) {
            unlessGone { FileChannel.open(path, WRITE).use { if (it.tryLock() != null) path.deleteIfExists() } }
        }
    }

    private fun pathOf(key: FileKey): Path = root.resolve(key.storagePath)

    private inner class Incoming(private val path: Path) : IncomingFile {
        private val channel = FileChannel.open(path, CREATE_NEW, WRITE).apply { lock() }
        private val output = Channels.newOutputStream(channel)

        override fun append(bytes: ByteArray, length: Int) = output.write(bytes, 0, length)

        override fun sync() = channel.force(true)

        override fun keepAs(key: FileKey) {
            val target = pathOf(key)
            createFolder(target.parent)
            Files.move(path, target, ATOMIC_MOVE)
            syncFolder(target.parent)
        }

        override fun close() {
            channel.close()
            receiving.remove(path)
            path.deleteIfExists()
        }
    }
}

private fun createFolder(folder: Path) {
    if (folder.isDirectory()) return
    createFolder(folder.parent)
    Files.createDirectories(folder)
    syncFolder(folder.parent)
}

/** A new name is durable only once its folder is synced. Windows has no such call. */
private fun syncFolder(folder: Path) {
    if ("posix" in folder.fileSystem.supportedFileAttributeViews()) FileChannel.open(folder).use { it.force(true) }
}

private fun entriesOf(folder: Path): List<Path> = unlessGone { folder.listDirectoryEntries() }.orEmpty()

private fun <T> unlessGone(read: () -> T): T? = try {
    read()
} catch (gone: NoSuchFileException) {
    null
}
