package homebasis.files

import homebasis.http.ConcurrencyLimiter
import homebasis.http.toUuidOrNull
import java.io.IOException
import java.io.InputStream
import java.nio.channels.Channels
import java.nio.channels.FileChannel
import java.nio.file.FileSystems
import java.nio.file.Files
import java.nio.file.NoSuchFileException
import java.nio.file.Path
import java.nio.file.StandardCopyOption.ATOMIC_MOVE
import java.nio.file.StandardOpenOption.CREATE_NEW
import java.nio.file.StandardOpenOption.WRITE
import java.nio.file.attribute.PosixFilePermission.OWNER_READ
import java.nio.file.attribute.PosixFilePermission.OWNER_WRITE
import java.nio.file.attribute.PosixFilePermissions
import java.util.UUID
import java.util.concurrent.ConcurrentHashMap
import kotlin.io.path.createParentDirectories
import kotlin.io.path.deleteIfExists
import kotlin.io.path.inputStream
import kotlin.io.path.isDirectory
import kotlin.io.path.listDirectoryEntries
import kotlin.io.path.name

private const val FLUSH_INTERVAL_BYTES = 512 * 1024

private val IS_POSIX = "posix" in FileSystems.getDefault().supportedFileAttributeViews()
private val OWNER_ONLY_ATTRIBUTES =
    if (IS_POSIX) arrayOf(PosixFilePermissions.asFileAttribute(setOf(OWNER_READ, OWNER_WRITE))) else emptyArray()

/** Servers may share [root]. Each holds an OS lock on its open temporary files, released when its process exits. */
class DiskFileStore(private val root: Path) : FileStore {
    private val temporaryDirectory = root.resolve("incoming")

    // Closing any descriptor of a file releases the process's POSIX lock on it, so cleanup must not open these.
    private val openTemporaryPaths = ConcurrentHashMap.newKeySet<Path>()

    // PostgreSQL may share the disk. Small flushes, one at a time, keep its commits from waiting behind whole files.
    private val flushLimiter = ConcurrencyLimiter(maxConcurrent = 1)

    override fun createTemporaryFile(): TemporaryFile {
        val path = temporaryDirectory.resolve("${UUID.randomUUID()}").createParentDirectories()
        openTemporaryPaths.add(path)
        return runCatching { LockedTemporaryFile(path) }.onFailure { openTemporaryPaths.remove(path) }.getOrThrow()
    }

    override fun openFile(key: FileKey): InputStream? = ignoreMissingFile { resolvePath(key).inputStream() }

    override fun hasFile(key: FileKey, sizeBytes: Long): Boolean = resolvePath(key).toFile().length() == sizeBytes

    override fun removeFile(key: FileKey) {
        resolvePath(key).deleteIfExists()
    }

    override fun listUserIds(): List<UUID> = listEntries(root.resolve("users")).mapNotNull { it.name.toUuidOrNull() }

    override fun removeUserFiles(userId: UUID) {
        val directory = root.resolve("users/$userId")
        if (!directory.toFile().deleteRecursively()) throw IOException("Could not remove $directory")
    }

    override fun removeOrphanedTemporaryFiles() {
        for (path in listEntries(temporaryDirectory).filterNot(openTemporaryPaths::contains)) {
            ignoreMissingFile { FileChannel.open(path, WRITE).use { if (it.tryLock() != null) path.deleteIfExists() } }
        }
    }

    private fun resolvePath(key: FileKey): Path = root.resolve(key.storagePath)

    private inner class LockedTemporaryFile(private val path: Path) : TemporaryFile {
        private val channel = FileChannel.open(path, setOf(CREATE_NEW, WRITE), *OWNER_ONLY_ATTRIBUTES).apply { lock() }
        private val output = Channels.newOutputStream(channel)
        private var unflushedBytes = 0

        override fun append(bytes: ByteArray, length: Int) {
            output.write(bytes, 0, length)
            unflushedBytes += length
            if (unflushedBytes < FLUSH_INTERVAL_BYTES) return
            flushLimiter.withPermit { channel.force(false) }
            unflushedBytes = 0
        }

        override fun sync() = channel.force(true)

        override fun moveTo(key: FileKey) {
            val target = resolvePath(key)
            createDirectory(target.parent)
            Files.move(path, target, ATOMIC_MOVE)
            syncDirectory(target.parent)
        }

        override fun close() {
            channel.close()
            openTemporaryPaths.remove(path)
            path.deleteIfExists()
        }
    }
}

private fun createDirectory(directory: Path) {
    if (directory.isDirectory()) return
    createDirectory(directory.parent)
    Files.createDirectories(directory)
    syncDirectory(directory.parent)
}

/** A new entry is durable only after its directory is synced. Windows cannot sync a directory. */
private fun syncDirectory(directory: Path) {
    if (IS_POSIX) FileChannel.open(directory).use { it.force(true) }
}

private fun listEntries(directory: Path): List<Path> = ignoreMissingFile { directory.listDirectoryEntries() }.orEmpty()

private fun <T> ignoreMissingFile(block: () -> T): T? = try {
    block()
} catch (exception: NoSuchFileException) {
    null
}
