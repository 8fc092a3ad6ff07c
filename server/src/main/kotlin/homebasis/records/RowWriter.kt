package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.database.getUuid
import homebasis.database.selectList
import org.jdbi.v3.core.Handle
import java.util.UUID

const val ERASED_ROWS = "erased_rows"
val ERASED_COLUMNS: ColumnMapping = ColumnMapping(ROW_SCHEMAS["erased"], excludedField = "erased")

/** The rows that revision [number] of a property stores. */
class Revision(val property: PropertyKey, private val number: Long, rows: Collection<Row>) {
    private val userId = "${property.userId}"
    private val propertyId = "${property.propertyId}"

    val erasedRows: Map<Table, List<Row>> = rows.filter(Row::erased).groupBy(Row::table)
    val fullRows: Map<Table, List<Row>> = rows.filterNot(Row::erased).groupBy(Row::table)

    fun toRecord(row: Row, columns: ColumnMapping): ObjectNode =
        columns.toColumns(row.fields).put("user_id", userId).put("property_id", propertyId).put("revision", number)
}

/** The rows of a table share one statement. Erased rows and child tables take two more for each revision. */
fun Handle.writeRevisions(revisions: List<Revision>) {
    for (table in Table.entries) {
        val records = revisions.flatMap { revision ->
            revision.fullRows[table].orEmpty().map { revision.toRecord(it, table.columns) }
        }
        upsert(table.sqlName, "id, user_id", records)
    }
    for (revision in revisions) {
        for ((table, rows) in revision.erasedRows) eraseRows(revision, table, rows)
        for ((table, rows) in revision.fullRows) {
            table.childTable?.let { replaceChildRows(revision.property.userId, it, rows) }
        }
    }
}

/** Deletes every row of [property], and returns the ids of its documents. */
fun Handle.removeAllRows(property: PropertyKey): List<UUID> {
    val propertyFilter = "WHERE property_id = ? AND user_id = ?"
    val parameters = arrayOf(property.propertyId, property.userId)
    val documentIds = selectList("SELECT id FROM documents $propertyFilter", *parameters) { getUuid("id") }
    for (table in Table.entries.map(Table::sqlName) + ERASED_ROWS) {
        execute("DELETE FROM $table $propertyFilter", *parameters)
    }
    execute("UPDATE property_revisions SET row_count = 0, document_bytes = 0 $propertyFilter", *parameters)
    return documentIds
}

private fun Handle.eraseRows(revision: Revision, table: Table, rows: List<Row>) {
    deleteRows(revision.property.userId, table.sqlName, "id", rows)
    val records = rows.map { revision.toRecord(it, ERASED_COLUMNS).put("row_table", table.jsonName) }
    upsert(ERASED_ROWS, "id, user_id, row_table", records)
}

private fun Handle.replaceChildRows(userId: UUID, childTable: ChildTable, parents: List<Row>) {
    deleteRows(userId, childTable.sqlName, childTable.parentColumn, parents)
    val records = parents.flatMap { parent ->
        parent.fields[childTable.field].mapIndexed { position, line ->
            childTable.columns.toColumns(line)
                .put("user_id", "$userId")
                .put(childTable.parentColumn, "${parent.id}")
                .put("position", position)
        }
    }
    upsert(childTable.sqlName, "${childTable.parentColumn}, user_id, position", records)
}

private fun Handle.deleteRows(userId: UUID, table: String, idColumn: String, rows: List<Row>) {
    val ids = rows.map(Row::id).toTypedArray()
    execute("DELETE FROM $table WHERE $idColumn = ANY(?::uuid[]) AND user_id = ?", ids, userId)
}
