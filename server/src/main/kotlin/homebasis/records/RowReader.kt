package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.database.LookupKey
import homebasis.database.buildLookupSql
import homebasis.database.getUuid
import homebasis.database.selectByUser
import homebasis.database.toLookupParameters
import homebasis.http.ResponseBodies
import homebasis.http.json
import org.jdbi.v3.core.Handle
import java.util.UUID

private const val ROWS_PER_FETCH = 500

class StoredRow(val propertyId: UUID, val row: Row)

private class TableLookup(val table: String, val idColumn: String, val keys: List<LookupKey>)

/** The select list for each SQL table, whose alias must be `stored`. */
private val SELECTIONS: Map<String, String> = Table.entries.associate { table ->
    val childRowsSql = table.childTable?.run {
        """
        (SELECT coalesce(json_agg(${columns.buildJsonSql("line")} ORDER BY position), '[]') FROM $sqlName line
         WHERE line.$parentColumn = stored.id AND line.user_id = stored.user_id) AS "$field"
        """
    }
    table.sqlName to
        "'${table.jsonName}' AS row_table, property_id, ${table.columns.buildJsonSql("stored", childRowsSql)} AS body"
} + (ERASED_ROWS to "row_table, property_id, ${ERASED_COLUMNS.buildJsonSql("stored", "true AS erased")} AS body")

private val CHANGED_ROWS_SQL = run {
    val filter = "property_id = request.property_id AND user_id = request.user_id AND revision > since_revision"
    val changedRows = SELECTIONS.entries.joinToString(" UNION ALL ") { (table, selection) ->
        "SELECT user_id, $selection FROM $table stored WHERE $filter"
    }
    """
    SELECT changed.user_id, row_table, body
    FROM unnest(?::uuid[], ?::uuid[], ?::bigint[]) request (user_id, property_id, since_revision),
    LATERAL ($changedRows ORDER BY row_table) changed
    """
}

/**
 * For each user, the current versions of their keys, erased rows included, and the conflicts that refer to them.
 * The rows of [erasedRowKeys] are returned only if they are erased.
 */
fun Handle.readRows(
    keysByUser: Map<UUID, Set<RowKey>>,
    erasedRowKeys: List<LookupKey> = emptyList(),
): Map<UUID, List<StoredRow>> {
    fun listLookupKeys(isIncluded: (RowKey) -> Boolean): List<LookupKey> =
        keysByUser.flatMap { (userId, keys) -> keys.filter(isIncluded).map { LookupKey(userId, it.id) } }

    val allKeys = listLookupKeys { true }.distinct()
    val rowLookups = Table.entries.map { table ->
        TableLookup(table.sqlName, "id", listLookupKeys { it.table == table })
    }
    val lookups = rowLookups.filter { it.keys.isNotEmpty() } +
        TableLookup(ERASED_ROWS, "id", (allKeys + erasedRowKeys).distinct()) +
        TableLookup(Table.CONFLICTS.sqlName, "row_id", allKeys)
    val sql = lookups.joinToString(" UNION ALL ") {
        "SELECT user_id, ${SELECTIONS[it.table]} FROM ${buildLookupSql(it.table, it.idColumn)}"
    }
    val parameters = lookups.flatMap { it.keys.toLookupParameters().asList() }
    return selectByUser(sql, *parameters.toTypedArray()) {
        val table = checkNotNull(Table.findByJsonName(getString("row_table")))
        StoredRow(getUuid("property_id"), Row(table, json.readTree(getBytes("body")) as ObjectNode))
    }
}

/**
 * Writes `{"expenses": [...], ...}` to each user's body, with the rows changed after a revision. Tables with none are
 * left out.
 */
fun Handle.writeChangedRows(sinceRevisions: Map<PropertyKey, Long>, bodies: ResponseBodies) {
    val userIds = sinceRevisions.keys.map(PropertyKey::userId)
    val propertyIds = sinceRevisions.keys.map(PropertyKey::propertyId)
    val openTables = HashMap<UUID, String>()
    select(CHANGED_ROWS_SQL, userIds.toTypedArray(), propertyIds.toTypedArray(), sinceRevisions.values.toTypedArray())
        .setFetchSize(ROWS_PER_FETCH)
        .map { result, _ -> Triple(result.getUuid("user_id"), result.getString("row_table"), result.getBytes("body")) }
        .useIterator<RuntimeException> { rows ->
            for ((userId, table, rowJson) in rows) {
                val separator = when (openTables[userId]) {
                    table -> ","
                    null -> """{"$table":["""
                    else -> """],"$table":["""
                }
                bodies[userId].write(separator.toByteArray())
                bodies[userId].write(rowJson)
                openTables[userId] = table
            }
        }
    for (userId in userIds) bodies[userId].write((if (userId in openTables) "]}" else "{}").toByteArray())
}
