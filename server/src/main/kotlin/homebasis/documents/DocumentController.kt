package homebasis.documents

import homebasis.accounts.CALLER
import homebasis.accounts.Caller
import homebasis.accounts.writeAccount
import homebasis.database.Database
import homebasis.files.FileKey
import homebasis.files.FileRemovals
import homebasis.files.FileStore
import homebasis.files.IncomingFile
import homebasis.http.Refusal
import homebasis.http.pathId
import homebasis.records.MissingFiles
import homebasis.records.PropertyKey
import homebasis.records.RowKey
import homebasis.records.RowWriter
import homebasis.records.StoredRow
import homebasis.records.Table
import homebasis.records.Usage
import homebasis.records.nextRevision
import homebasis.records.readRows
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
    private val files: FileStore,
    private val fileRemovals: FileRemovals,
    private val missingFiles: MissingFiles,
) {
    private val log = LoggerFactory.getLogger(javaClass)

    /** No connection or lock is held while the bytes arrive. */
    @Put(consumes = [MediaType.ALL])
    @Status(HttpStatus.NO_CONTENT)
    fun upload(@RequestAttribute(CALLER) caller: Caller, @PathVariable id: String, @Body body: InputStream) = body.use {
        val key = FileKey(caller.userId, pathId(id))
        val document = database.connect { findLive(it, key) }
        try {
            files.receive().use { incoming ->
                copyChecked(body, document.row, incoming)
                incoming.sync()
                keep(incoming, key)
            }
        } catch (failure: IOException) {
            log.error("The file store did not take a file: {}", failure.toString())
            val message = "The server has no room for this file right now. Try again later."
            throw Refusal(HttpStatus.INSUFFICIENT_STORAGE, "storage_full", message)
        }
    }

    @Get(produces = [MediaType.ALL])
    fun download(@RequestAttribute(CALLER) caller: Caller, @PathVariable id: String): HttpResponse<StreamedFile> {
        val key = FileKey(caller.userId, pathId(id))
        val document = database.connect { findLive(it, key) }
        val sizeBytes = document.row.documentBytes
        val bytes = if (files.holds(key, sizeBytes)) files.open(key) else null
        if (bytes == null) {
            missingFiles.reportLost(PropertyKey(key.userId, document.propertyId))
            throw Refusal(HttpStatus.NOT_FOUND, "file_missing", "This file has not reached the server yet.")
        }
        val type = MediaType.of(document.row.fields["mime"].textValue())
        return HttpResponse.ok(StreamedFile(bytes, type, System.currentTimeMillis(), sizeBytes))
            .contentType(type)
            .header(HttpHeaders.CONTENT_DISPOSITION, "attachment")
    }

    @Delete
    @Status(HttpStatus.NO_CONTENT)
    fun delete(@RequestAttribute(CALLER) caller: Caller, @PathVariable id: String) {
        val key = FileKey(caller.userId, pathId(id))
        database.writeAccount(key.userId) { sql ->
            val document = find(sql, key)
            if (document.row.deleted) return@writeAccount
            val property = PropertyKey(key.userId, document.propertyId)
            val revision = sql.nextRevision(property, Usage(documentBytes = -document.row.documentBytes))
            RowWriter(sql, property, revision).write(listOf(document.row.tombstone()))
            fileRemovals.plan(sql, key.userId, listOf(key.documentId))
        }
        fileRemovals.finish(key.userId)
    }

    /** Looks again under the lock: the document or the whole account may have been deleted during the upload. */
    private fun keep(incoming: IncomingFile, key: FileKey) = database.writeAccount(key.userId) { sql ->
        val document = findLive(sql, key)
        sql.execute(
            "UPDATE documents SET storage_path = ? WHERE id = ? AND user_id = ?",
            key.storagePath,
            key.documentId,
            key.userId,
        )
        sql.nextRevision(PropertyKey(key.userId, document.propertyId))
        incoming.keepAs(key)
    }

    private fun find(sql: Handle, key: FileKey): StoredRow {
        val rowKey = RowKey(Table.DOCUMENTS, key.documentId)
        return sql.readRows(key.userId, setOf(rowKey)).find { it.row.key == rowKey }
            ?: throw Refusal(HttpStatus.NOT_FOUND, "unknown_document", "The server has no such document.")
    }

    private fun findLive(sql: Handle, key: FileKey): StoredRow = find(sql, key).takeUnless { it.row.deleted }
        ?: throw Refusal(HttpStatus.GONE, "document_deleted", "This document has been deleted.")
}
