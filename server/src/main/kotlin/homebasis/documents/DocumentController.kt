package homebasis.documents

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.accounts.withAccountLock
import homebasis.database.Database
import homebasis.files.FileKey
import homebasis.files.FileRemovals
import homebasis.files.FileStore
import homebasis.files.TemporaryFile
import homebasis.http.ApiException
import homebasis.http.StorageFullException
import homebasis.http.parsePathId
import homebasis.records.MissingFiles
import homebasis.records.PropertyKey
import homebasis.records.Revision
import homebasis.records.RowKey
import homebasis.records.StoredRow
import homebasis.records.Table
import homebasis.records.Usage
import homebasis.records.createRevision
import homebasis.records.readRows
import homebasis.records.writeRevisions
import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpResponse
import io.micronaut.http.HttpStatus
import io.micronaut.http.MediaType
import io.micronaut.http.annotation.Body
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Delete
import io.micronaut.http.annotation.Get
import io.micronaut.http.annotation.PathVariable
import io.micronaut.http.annotation.Put
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.http.annotation.Status
import io.micronaut.http.server.types.files.StreamedFile
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import org.jdbi.v3.core.Handle
import org.slf4j.LoggerFactory
import java.io.IOException
import java.io.InputStream

@Controller("/documents/{id}")
@ExecuteOn(TaskExecutors.BLOCKING)
class DocumentController(
    private val database: Database,
    private val fileStore: FileStore,
    private val fileRemovals: FileRemovals,
    private val missingFiles: MissingFiles,
) {
    private val log = LoggerFactory.getLogger(javaClass)

    @Put(consumes = [MediaType.ALL])
    @Status(HttpStatus.NO_CONTENT)
    fun uploadFile(@RequestAttribute(CALLER) caller: Caller, @PathVariable id: String, @Body body: InputStream?) {
        (body ?: InputStream.nullInputStream()).use { storeUpload(it, FileKey(caller.userId, parsePathId(id))) }
    }

    @Get(produces = [MediaType.ALL], headRoute = false)
    fun downloadFile(@RequestAttribute(CALLER) caller: Caller, @PathVariable id: String): HttpResponse<StreamedFile> {
        val key = FileKey(caller.userId, parsePathId(id))
        val document = database.withHandle { requireLiveDocument(it, key) }
        val sizeBytes = document.row.documentBytes
        val bytes = if (fileStore.hasFile(key, sizeBytes)) fileStore.openFile(key) else null
        if (bytes == null) {
            missingFiles.recordLostFiles(PropertyKey(key.userId, document.propertyId))
            throw ApiException(HttpStatus.NOT_FOUND, "file_missing", "This file has not reached the server yet.")
        }
        val type = MediaType.of(document.row.fields["mime"].textValue())
        return HttpResponse.ok(StreamedFile(bytes, type, System.currentTimeMillis(), sizeBytes))
            .contentType(type)
            .header(HttpHeaders.CONTENT_DISPOSITION, "attachment")
    }

    @Delete
    @Status(HttpStatus.NO_CONTENT)
    fun deleteDocument(@RequestAttribute(CALLER) caller: Caller, @PathVariable id: String) {
        val key = FileKey(caller.userId, parsePathId(id))
        database.withAccountLock(key.userId) { handle ->
            val document = requireDocument(handle, key)
            if (document.row.deleted) return@withAccountLock
            val property = PropertyKey(key.userId, document.propertyId)
            val revision = handle.createRevision(property, Usage(documentBytes = -document.row.documentBytes))
            handle.writeRevisions(listOf(Revision(property, revision, listOf(document.row.toTombstone()))))
            fileRemovals.enqueueRemovals(handle, key.userId, listOf(key.documentId))
        }
        fileRemovals.processRemovals(key.userId)
    }

    /** Holds no database connection or lock while [upload] is read. */
    private fun storeUpload(upload: InputStream, key: FileKey) {
        val document = database.withHandle { requireLiveDocument(it, key) }
        try {
            fileStore.createTemporaryFile().use { temporaryFile ->
                copyAndVerify(upload, document.row, temporaryFile)
                temporaryFile.sync()
                commitUpload(temporaryFile, key)
            }
        } catch (exception: IOException) {
            log.error("Writing to FILES_DIR failed: {}", exception.toString())
            throw StorageFullException()
        }
    }

    /** Rechecks the document under the lock, because it or the account may have been deleted during the upload. */
    private fun commitUpload(temporaryFile: TemporaryFile, key: FileKey) =
        database.withAccountLock(key.userId) { handle ->
            val document = requireLiveDocument(handle, key)
            handle.execute(
                "UPDATE documents SET storage_path = ? WHERE id = ? AND user_id = ?",
                key.storagePath,
                key.documentId,
                key.userId,
            )
            handle.createRevision(PropertyKey(key.userId, document.propertyId))
            temporaryFile.moveTo(key)
        }

    private fun requireDocument(handle: Handle, key: FileKey): StoredRow {
        val rowKey = RowKey(Table.DOCUMENTS, key.documentId)
        return handle.readRows(mapOf(key.userId to setOf(rowKey)))[key.userId]?.find { it.row.key == rowKey }
            ?: throw ApiException(HttpStatus.NOT_FOUND, "unknown_document", "The server has no such document.")
    }

    private fun requireLiveDocument(handle: Handle, key: FileKey): StoredRow =
        requireDocument(handle, key).takeUnless { it.row.deleted }
            ?: throw ApiException(HttpStatus.GONE, "document_deleted", "This document has been deleted.")
}
