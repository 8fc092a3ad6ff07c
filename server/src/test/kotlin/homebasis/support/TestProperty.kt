package homebasis.support

import com.fasterxml.jackson.databind.node.ObjectNode
import io.kotest.matchers.collections.shouldBeEmpty

val ApiResponse.cursor get() = body.getText("cursor")

val ApiResponse.refusedFields get() = shouldHaveStatus(200).body["refused"].map { it.getText("field") }

fun ApiResponse.getRows(table: String) =
    shouldHaveStatus(200).body["rows"].path(table).map { TestRow(table, it as ObjectNode) }

fun buildBatch(rows: List<TestRow>, cursor: String? = null) =
    mapOf("cursor" to cursor, "changes" to rows.map { mapOf("table" to it.table, "row" to it.fields) })

/** Requests for one property. Constructing it stores nothing. */
class TestProperty(val client: ApiClient, val row: TestRow = buildRow("properties")) {
    val recordsPath = "/properties/${row.id}/records"

    fun buildChild(table: String, vararg overrides: Pair<String, Any?>) =
        buildRow(table, "propertyId" to row.id, *overrides)

    fun pushRows(vararg rows: TestRow, cursor: String? = null) =
        client.sendRequest("PUT $recordsPath", buildBatch(rows.toList(), cursor))

    /** [pushRows], asserting that every row is accepted. */
    fun saveRows(vararg rows: TestRow) = pushRows(*rows).apply { refusedFields.shouldBeEmpty() }

    fun pullRows(cursor: String? = null) =
        client.sendRequest("GET $recordsPath" + cursor?.let { "?cursor=$it" }.orEmpty())

    fun listRows(table: String) = pullRows().getRows(table)

    fun listOpenConflicts() = listRows("conflicts").filterNot { it.fields["deleted"].booleanValue() }

    fun createExpense(vararg overrides: Pair<String, Any?>) = buildChild("expenses", *overrides).also { saveRows(it) }

    /** Stores the row only. */
    fun createDocument(file: ByteArray = buildFile(), mime: String = "application/pdf") =
        buildChild("documents", "sizeBytes" to file.size, "sha256" to computeSha256(file), "mime" to mime)
            .also { saveRows(it) }

    fun createUploadedDocument(file: ByteArray = buildFile()) =
        createDocument(file).also { uploadFile(it, file).shouldHaveStatus(204) }

    fun uploadFile(document: TestRow, file: ByteArray = buildFile()) =
        client.sendRequest("PUT /documents/${document.id}", file)

    fun downloadFile(document: TestRow) = client.sendRequest("GET /documents/${document.id}")

    fun deleteDocument(document: TestRow) = client.sendRequest("DELETE /documents/${document.id}")
}
