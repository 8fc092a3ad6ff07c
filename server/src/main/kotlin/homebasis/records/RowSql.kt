package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.json
import org.jdbi.v3.core.Handle

// PostgreSQL converts between rows and JSON, one statement for each batch. Only identifiers from row-schemas.json are
// interpolated into SQL.

fun isInstant(field: String): Boolean = field.endsWith("At")

/** A SQL expression that converts a row of [source] to its API representation. */
fun ColumnMapping.buildJsonSql(source: String, extraField: String? = null): String {
    val fields = columnsByField.map { (field, column) ->
        val value = "$source.$column"
        val instant = """to_char($value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
        """${if (isInstant(field)) instant else value} AS "$field""""
    }
    return "(SELECT row_to_json(fields) FROM (SELECT ${(fields + listOfNotNull(extraField)).joinToString()}) fields)"
}

/** Converts [row] to an object keyed by column name, for [upsert]. */
fun ColumnMapping.toColumns(row: JsonNode): ObjectNode = json.createObjectNode().apply {
    for ((field, column) in columnsByField) {
        val value = row[field]
        // JSON Schema counts 100.0 as an integer, and PostgreSQL does not.
        if (value.isFloatingPointNumber) put(column, value.longValue()) else replace(column, value)
    }
}

/** Inserts [records], which must have the same columns. On a [key] conflict, updates the row if [onlyIf] holds. */
fun Handle.upsert(table: String, key: String, records: List<ObjectNode>, onlyIf: String = "true") {
    val columns = records.firstOrNull()?.properties()?.map { it.key } ?: return
    execute(
        """
        INSERT INTO $table (${columns.joinToString()})
        SELECT ${columns.joinToString()} FROM json_populate_recordset(null::$table, ?::json)
        ON CONFLICT ($key) DO UPDATE SET ${columns.joinToString { "$it = excluded.$it" }} WHERE $onlyIf
        """,
        json.writeValueAsString(records),
    )
}
