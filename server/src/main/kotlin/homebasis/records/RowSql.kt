package homebasis.records

import com.fasterxml.jackson.databind.JsonNode
import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.json
import org.jdbi.v3.core.Handle

// PostgreSQL turns rows into JSON and back, a whole batch in one statement. Only names from row-schemas.json are ever
// written into SQL.

fun isInstant(field: String): Boolean = field.endsWith("At")

/** An expression for a row of [source] as the app knows it. */
fun Shape.jsonSql(source: String, extraField: String? = null): String {
    val fields = columnsByField.map { (field, column) ->
        val value = "$source.$column"
        val instant = """to_char($value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
        """${if (isInstant(field)) instant else value} AS "$field""""
    }
    return "(SELECT row_to_json(fields) FROM (SELECT ${(fields + listOfNotNull(extraField)).joinToString()}) fields)"
}

/** A row under its columns' names, for [upsert]. */
fun Shape.toColumns(row: JsonNode): ObjectNode = json.createObjectNode().apply {
    for ((field, column) in columnsByField) {
        val value = row[field]
        // JSON Schema counts 100.0 as an integer, and PostgreSQL does not.
        if (value.isFloatingPointNumber) put(column, value.longValue()) else replace(column, value)
    }
}

/** Inserts [records], which all have the same columns. One whose [key] is taken replaces the row there, [onlyIf] so. */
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

/**
 * The rows that [lookup] finds for each id, called `wanted`, of one array. `OFFSET 0` holds the planner to one index
 * lookup for each, where stale statistics would have it scan a table that has just grown.
 */
fun eachOf(lookup: String): String = "unnest(?::uuid[]) wanted, LATERAL (SELECT * FROM $lookup OFFSET 0) stored"
