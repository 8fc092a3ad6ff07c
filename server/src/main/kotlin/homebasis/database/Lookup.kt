package homebasis.database

import java.util.UUID

/** An id within one user's account. */
data class LookupKey(val userId: UUID, val id: UUID)

/**
 * The FROM and WHERE clauses for the rows of [table] whose `user_id` and [idColumn] match a [LookupKey], and that
 * satisfy [condition]. The table's alias is `stored`, and the parameters are [toLookupParameters].
 *
 * With stale statistics the planner can choose a scan of the whole table or of another index. `OFFSET 0` stops it from
 * flattening the lookup into a join, and the outer user filter leaves it only the indexes on [idColumn]. Ids are not
 * unique across accounts, so that filter is also what excludes other users' rows.
 */
fun buildLookupSql(table: String, idColumn: String, condition: String = "true"): String =
    """
    unnest(?::uuid[], ?::uuid[]) lookup (lookup_user_id, lookup_id),
    LATERAL (SELECT * FROM $table WHERE $idColumn = lookup_id AND $condition OFFSET 0) stored
    WHERE user_id = lookup_user_id
    """

fun Collection<LookupKey>.toLookupParameters(): Array<Any> =
    arrayOf(map(LookupKey::userId).toTypedArray(), map(LookupKey::id).toTypedArray())
