package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.database.getUuid
import homebasis.database.selectList
import homebasis.http.json
import org.jdbi.v3.core.Handle
import java.util.UUID

const val ERASED_ROWS = "erased_rows"
val ERASED_COLUMNS: ColumnMapping = ColumnMapping(ROW_SCHEMAS["erased"], excludedField = "erased")

/** Writes one revision of a property. The statement count depends on the number of tables, not of rows. */
class RowWriter(private val handle: Handle, private val property: PropertyKey, private val revision: Long) {
    private val userId = "${property.userId}"
    private val propertyId = "${property.propertyId}"

    fun writeRows(versions: Collection<Row>) {
        for ((table, rows) in versions.groupBy(Row::table)) {
            val (erasedRows, fullRows) = rows.partition(Row::erased)
            if (erasedRows.isNotEmpty()) eraseRows(table, erasedRows)
            if (fullRows.isEmpty()) continue
            handle.upsert(table.sqlName, "id, user_id", fullRows.map { toRecord(it, table.columns) })
            table.childTable?.let { replaceChildRows(it, fullRows) }
        }
    }

    /** Deletes every row of the property, and returns the ids of its documents. */
    fun removeAllRows(): List<UUID> {
        val propertyFilter = "WHERE property_id = ? AND user_id = ?"
        val parameters = arrayOf(property.propertyId, property.userId)
        val documentIds = handle.selectList("SELECT id FROM documents $propertyFilter", *parameters) { getUuid("id") }
        for (table in Table.entries.map(Table::sqlName) + ERASED_ROWS) {
            handle.execute("DELETE FROM $table $propertyFilter", *parameters)
        }
        handle.execute("UPDATE property_revisions SET row_count = 0, document_bytes = 0 $propertyFilter", *parameters)
        return documentIds
    }

    private fun eraseRows(table: Table, rows: List<Row>) {
        deleteRows(table.sqlName, "id", rows)
        val records = rows.map { toRecord(it, ERASED_COLUMNS).put("row_table", table.jsonName) }
        handle.upsert(ERASED_ROWS, "id, user_id, row_table", records)
    }

    private fun replaceChildRows(childTable: ChildTable, parents: List<Row>) {
        deleteRows(childTable.sqlName, childTable.parentColumn, parents)
        val records = parents.flatMap { parent ->
            parent.fields[childTable.field].mapIndexed { position, line ->
                childTable.columns.toColumns(line)
                    .put("user_id", userId)
                    .put(childTable.parentColumn, "${parent.id}")
                    .put("position", position)
            }
        }
        handle.upsert(childTable.sqlName, "${childTable.parentColumn}, user_id, position", records)
    }

    private fun toRecord(row: Row, columns: ColumnMapping): ObjectNode =
        columns.toColumns(row.fields).put("user_id", userId).put("property_id", propertyId).put("revision", revision)

    private fun deleteRows(table: String, idColumn: String, rows: List<Row>) {
        val ids = rows.map(Row::id).toTypedArray()
        handle.execute("DELETE FROM $table WHERE $idColumn = ANY(?::uuid[]) AND user_id = ?", ids, property.userId)
    }
}
