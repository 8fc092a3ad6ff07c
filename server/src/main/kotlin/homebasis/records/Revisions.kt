package homebasis.records

import homebasis.database.getUuid
import homebasis.database.selectFirst
import homebasis.database.selectList
import org.jdbi.v3.core.Handle
import java.util.UUID

/** [sinceRevision] is null when the request's cursor is missing or unknown, as after a restore. */
class SyncPosition(val latestCursor: UUID, val sinceRevision: Long?)

fun Handle.readUsage(userId: UUID): Usage {
    val sql = "SELECT count(*), sum(row_count), sum(document_bytes) FROM property_revisions WHERE user_id = ?"
    return selectList(sql, userId) { Usage(getInt(1), getLong(2), getLong(3)) }.single()
}

/** Null when the user has no such property. */
fun Handle.findSyncPosition(property: PropertyKey, cursor: UUID?): SyncPosition? = selectFirst(
    """
    SELECT cursor, (
      SELECT revision FROM cursors
      WHERE (property_id, user_id, cursor) = (property_revisions.property_id, property_revisions.user_id, ?::uuid)
    ) AS since
    FROM property_revisions WHERE user_id = ? AND property_id = ?
    """,
    cursor,
    property.userId,
    property.propertyId,
) { SyncPosition(getUuid("cursor"), getObject("since") as Long?) }

/** Increments the property's revision and creates a cursor for it. Requires the account lock. */
fun Handle.createRevision(property: PropertyKey, usageDelta: Usage = Usage()): Long = selectList(
    """
    WITH latest AS (
      INSERT INTO property_revisions VALUES (?, ?, 1, ?, ?, ?)
      ON CONFLICT (user_id, property_id) DO UPDATE SET
        revision = property_revisions.revision + 1,
        cursor = excluded.cursor,
        row_count = property_revisions.row_count + excluded.row_count,
        document_bytes = property_revisions.document_bytes + excluded.document_bytes
      RETURNING *
    )
    INSERT INTO cursors SELECT cursor, user_id, property_id, revision FROM latest RETURNING revision
    """,
    property.userId,
    property.propertyId,
    UUID.randomUUID(),
    usageDelta.rowCount,
    usageDelta.documentBytes,
) { getLong("revision") }.single()
