package homebasis.documents

import homebasis.files.TemporaryFile
import homebasis.http.ApiException
import homebasis.http.RequestTooLargeException
import homebasis.records.Row
import io.micronaut.http.HttpStatus
import io.micronaut.http.exceptions.ContentLengthExceededException
import java.io.IOException
import java.io.InputStream
import java.security.MessageDigest
import java.util.HexFormat

private const val CHUNK_BYTES = 64 * 1024

/** PDF readers accept a header anywhere in the first 1,024 bytes, and some scanners write leading bytes. */
private const val HEADER_BYTES = 1024

/** Streams [upload] to [target]. Throws unless its size, type and SHA-256 match [document]. */
fun copyAndVerify(upload: InputStream, document: Row, target: TemporaryFile) {
    val digest = MessageDigest.getInstance("SHA-256")
    val chunk = ByteArray(CHUNK_BYTES)
    var length = upload.readChunk(chunk)
    val mime = detectMimeType(String(chunk, 0, minOf(length, HEADER_BYTES), Charsets.ISO_8859_1))
    var receivedBytes = 0L
    while (length > 0 && receivedBytes <= document.documentBytes) {
        receivedBytes += length
        digest.update(chunk, 0, length)
        target.append(chunk, length)
        length = upload.readChunk(chunk)
    }
    if (receivedBytes != document.documentBytes) throw FileMismatchException("sizeBytes", "size")
    if (mime != document.fields["mime"].textValue()) throw FileMismatchException("mime", "type")
    val sha256 = HexFormat.of().formatHex(digest.digest())
    if (sha256 != document.fields["sha256"].textValue()) throw FileMismatchException("sha256", "content")
}

private fun detectMimeType(header: String): String? = when {
    header.startsWith("\u00ff\u00d8\u00ff") -> "image/jpeg"
    header.startsWith("\u0089PNG\r\n\u001a\n") -> "image/png"
    "%PDF-" in header -> "application/pdf"
    else -> null
}

/** A read error is a client error. It must not be reported as an IOException of the file store. */
private fun InputStream.readChunk(chunk: ByteArray): Int = try {
    readNBytes(chunk, 0, chunk.size)
} catch (exception: IOException) {
    if (exception.cause is ContentLengthExceededException) throw RequestTooLargeException()
    throw FileMismatchException("sizeBytes", "size")
}

private class FileMismatchException(field: String, attribute: String) :
    ApiException(HttpStatus.BAD_REQUEST, "file_mismatch", "The file's $attribute is not what its record says.", field)
