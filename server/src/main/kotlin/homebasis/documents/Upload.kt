package homebasis.documents

import homebasis.http.Refusal
import homebasis.http.tooLarge
import homebasis.records.Row
import homebasis.files.IncomingFile
import io.micronaut.http.HttpStatus
import io.micronaut.http.exceptions.ContentLengthExceededException
import java.io.IOException
import java.io.InputStream
import java.security.MessageDigest
import java.util.HexFormat

private const val CHUNK_BYTES = 64 * 1024

/** PDF readers take a file whose header comes after a little noise, and some scanners write them so. */
private const val HEADER_BYTES = 1024

/** Copies an upload a chunk at a time, and refuses it unless it is the very file that [document] describes. */
fun copyChecked(upload: InputStream, document: Row, target: IncomingFile) {
    val digest = MessageDigest.getInstance("SHA-256")
    val chunk = ByteArray(CHUNK_BYTES)
    var length = upload.readChunk(chunk)
    val mime = mimeOf(String(chunk, 0, minOf(length, HEADER_BYTES), Charsets.ISO_8859_1))
    var received = 0L
    while (length > 0 && received <= document.documentBytes) {
        received += length
        digest.update(chunk, 0, length)
        target.append(chunk, length)
        length = upload.readChunk(chunk)
    }
    if (received != document.documentBytes) throw mismatch("sizeBytes", "size")
    if (mime != document.fields["mime"].textValue()) throw mismatch("mime", "type")
    val sha256 = HexFormat.of().formatHex(digest.digest())
    if (sha256 != document.fields["sha256"].textValue()) throw mismatch("sha256", "content")
}

private fun mimeOf(header: String): String? = when {
    header.startsWith("\u00ff\u00d8\u00ff") -> "image/jpeg"
    header.startsWith("\u0089PNG\r\n\u001a\n") -> "image/png"
    "%PDF-" in header -> "application/pdf"
    else -> null
}

/** A failure to read is the sender's, and must not pass for a failure of the file store. */
private fun InputStream.readChunk(chunk: ByteArray): Int = try {
    readNBytes(chunk, 0, chunk.size)
} catch (cutShort: IOException) {
    throw if (cutShort.cause is ContentLengthExceededException) tooLarge() else mismatch("sizeBytes", "size")
}

private fun mismatch(field: String, what: String): Refusal =
    Refusal(HttpStatus.BAD_REQUEST, "file_mismatch", "The file's $what is not what its record says.", field)
