package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.database.getUuid
import homebasis.database.rows
import homebasis.http.json
import org.jdbi.v3.core.Handle
import java.util.UUID

const val ERASED_ROWS = "erased_rows"
val ERASED_SHAPE: Shape = Shape(ROW_SCHEMAS["erased"], except = "erased")

/** Stores one revision of a property, with a few statements for each table however many rows there are. */
class RowWriter(private val sql: Handle, private val property: PropertyKey, private val revision: Long) {
    private val userId = "${property.userId}"
    private val propertyId = "${property.propertyId}"

    fun write(versions: Collection<Row>) {
        for ((table, rows) in versions.groupBy(Row::table)) {
            val (erased, whole) = rows.partition(Row::erased)
            if (erased.isNotEmpty()) erase(table, erased)
            if (whole.isEmpty()) continue
            sql.upsert(table.sqlName, "id, user_id", whole.map { columnsOf(it, table.shape) })
            table.lines?.let { replaceLines(it, whole) }
        }
    }

    /** Removes every row of the property, and gives the ids of its documents. */
    fun removeAll(): List<UUID> {
        val mine = "WHERE property_id = ? AND user_id = ?"
        val documentIds = sql.rows("SELECT id FROM documents $mine", property.propertyId, property.userId) { getUuid("id") }
        for (table in Table.entries.map(Table::sqlName) + ERASED_ROWS) {
            sql.execute("DELETE FROM $table $mine", property.propertyId, property.userId)
        }
        sql.execute("UPDATE ledgers SET row_count = 0, document_bytes = 0 $mine", property.propertyId, property.userId)
        return documentIds
    }

    private fun erase(table: Table, rows: List<Row>) {
        delete(table.sqlName, "id", rows)
        val remains = rows.map { columnsOf(it, ERASED_SHAPE).put("row_table", table.jsonName) }
        sql.upsert(ERASED_ROWS, "id, user_id, row_table", remains)
    }

    private fun replaceLines(lines: Lines, parents: List<Row>) {
        delete(lines.sqlName, lines.parentColumn, parents)
        val records = parents.flatMap { parent ->
            parent.fields[lines.field].mapIndexed { position, line ->
                lines.shape.toColumns(line)
                    .put("user_id", userId)
                    .put(lines.parentColumn, "${parent.id}")
                    .put("position", position)
            }
        }
        sql.upsert(lines.sqlName, "${lines.parentColumn}, user_id, position", records)
    }

    private fun columnsOf(row: Row, shape: Shape): ObjectNode =
        shape.toColumns(row.fields).put("user_id", userId).put("property_id", propertyId).put("revision", revision)

    private fun delete(table: String, idColumn: String, rows: List<Row>) {
        val ids = rows.map(Row::id).toTypedArray()
        sql.execute("DELETE FROM $table WHERE $idColumn = ANY(?::uuid[]) AND user_id = ?", ids, property.userId)
    }
}
