package homebasis.records

import homebasis.database.getUuid
import homebasis.database.row
import homebasis.database.rows
import org.jdbi.v3.core.Handle
import java.util.UUID

class PropertyCursor(val id: UUID, val cursor: UUID)

/** [sinceRevision] is null when the device's cursor is not one of ours: it is new, or the server was restored. */
class Position(val latestCursor: UUID, val sinceRevision: Long?)

fun Handle.propertyCursors(userId: UUID): List<PropertyCursor> =
    rows("SELECT property_id, cursor FROM ledgers WHERE user_id = ? ORDER BY property_id", userId) {
        PropertyCursor(getUuid("property_id"), getUuid("cursor"))
    }

fun Handle.usageOf(userId: UUID): Usage =
    rows("SELECT count(*), sum(row_count), sum(document_bytes) FROM ledgers WHERE user_id = ?", userId) {
        Usage(getInt(1), getLong(2), getLong(3))
    }.single()

/** Null when the user has no such property. */
fun Handle.positionOf(property: PropertyKey, cursor: UUID?): Position? = row(
    """
    SELECT cursor, (
      SELECT revision FROM cursors
      WHERE (property_id, user_id, cursor) = (ledgers.property_id, ledgers.user_id, ?::uuid)
    ) AS since
    FROM ledgers WHERE user_id = ? AND property_id = ?
    """,
    cursor,
    property.userId,
    property.propertyId,
) { Position(getUuid("cursor"), getObject("since") as Long?) }

/** Takes the property's next revision and makes a cursor for it. The account must be locked. */
fun Handle.nextRevision(property: PropertyKey, growth: Usage = Usage()): Long = rows(
    """
    WITH ledger AS (
      INSERT INTO ledgers VALUES (?, ?, 1, ?, ?, ?)
      ON CONFLICT (user_id, property_id) DO UPDATE SET
        revision = ledgers.revision + 1,
        cursor = excluded.cursor,
        row_count = ledgers.row_count + excluded.row_count,
        document_bytes = ledgers.document_bytes + excluded.document_bytes
      RETURNING *
    )
    INSERT INTO cursors SELECT cursor, user_id, property_id, revision FROM ledger RETURNING revision
    """,
    property.userId,
    property.propertyId,
    UUID.randomUUID(),
    growth.rows,
    growth.documentBytes,
) { getLong("revision") }.single()
