package homebasis.records

import homebasis.accounts.tryLockUsers
import homebasis.accounts.withAccountLock
import homebasis.database.Database
import homebasis.files.FileRemovals
import homebasis.http.ApiException
import homebasis.http.ResponseBodies
import homebasis.http.json
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

class UnknownPropertyException :
    ApiException(HttpStatus.NOT_FOUND, "unknown_property", "The server has no such property.")

/** The transactions of pulls and pushes. Their `bodies` must be sent only after the function returns. */
@Singleton
class PropertySync(
    private val database: Database,
    private val pushProcessor: PushProcessor,
    private val missingFiles: MissingFiles,
    private val fileRemovals: FileRemovals,
) {
    /** The file store work that follows a commit. */
    private class FileTasks(val userIdsWithRemovals: Set<UUID>, val propertiesWithLostFiles: List<PropertyKey>)

    fun pullRows(request: SyncRequest, bodies: ResponseBodies) {
        val propertiesWithLostFiles = database.inSnapshot { handle ->
            val positions = handle.findSyncPositions(listOf(request))
            if (positions.isEmpty()) throw UnknownPropertyException()
            writeResponses(handle, listOf(request.property), positions, emptyMap(), bodies)
        }
        propertiesWithLostFiles.forEach(missingFiles::recordLostFiles)
    }

    fun pushAlone(push: Push, bodies: ResponseBodies) {
        runFileTasks(database.withAccountLock(push.userId) { processPushes(it, listOf(push), bodies) })
    }

    /**
     * Commits pushes of different users in one transaction. It skips a push that would delay the others, and writes no
     * body for it: one whose account is locked, or whose response would hold the whole property.
     */
    fun pushTogether(pushes: List<Push>, bodies: ResponseBodies) {
        val fileTasks = database.inTransaction { handle ->
            val positions = handle.findSyncPositions(pushes)
            val lockedUserIds = handle.tryLockUsers(positions.filterValues { it.sinceRevision != null }.keys)
            val lockedPushes = pushes.filter { it.userId in lockedUserIds }
            if (lockedPushes.isEmpty()) null else processPushes(handle, lockedPushes, bodies)
        }
        fileTasks?.let(::runFileTasks)
    }

    private fun processPushes(handle: Handle, pushes: List<Push>, bodies: ResponseBodies): FileTasks {
        val results = pushProcessor.applyPushes(handle, pushes)
        val positions = handle.findSyncPositions(pushes)
        val propertiesWithLostFiles = writeResponses(handle, pushes.map(Push::property), positions, results, bodies)
        return FileTasks(results.filterValues(PushResult::hasFileRemovals).keys, propertiesWithLostFiles)
    }

    private fun runFileTasks(tasks: FileTasks) {
        tasks.userIdsWithRemovals.forEach(fileRemovals::processRemovals)
        tasks.propertiesWithLostFiles.forEach(missingFiles::recordLostFiles)
    }

    /**
     * Returns the properties that have a lost file. [positions] lacks a property whose first version was refused.
     */
    private fun writeResponses(
        handle: Handle,
        properties: List<PropertyKey>,
        positions: Map<UUID, SyncPosition>,
        pushResults: Map<UUID, PushResult>,
        bodies: ResponseBodies,
    ): List<PropertyKey> {
        val (complete, incremental) = properties.partition { positions[it.userId]?.sinceRevision == null }
        val missing = missingFiles.findMissingFiles(handle, complete, verifyStored = true) +
            missingFiles.findMissingFiles(handle, incremental, verifyStored = false)

        // PostgreSQL returns the rows as JSON, which is copied to the bodies without being parsed.
        for ((userId) in properties) {
            val summary = formatSummary(positions[userId], pushResults[userId], missing[userId].orEmpty())
            bodies[userId].write("""${summary.removeSuffix("}")},"rows":""".toByteArray())
        }
        handle.writeChangedRows(properties.associateWith { positions[it.userId]?.sinceRevision ?: 0 }, bodies)
        for ((userId) in properties) bodies[userId].write("}".toByteArray())

        return properties.filter { missing[it.userId].orEmpty().any(MissingFile::lost) }
    }

    private fun formatSummary(position: SyncPosition?, pushResult: PushResult?, missing: List<MissingFile>): String {
        val pushFields = pushResult?.let { mapOf("accepted" to it.acceptedChangeIds, "refused" to it.refused) }
        return json.writeValueAsString(
            pushFields.orEmpty() + mapOf(
                "serverTime" to getServerTime(),
                "cursor" to position?.latestCursor,
                "everything" to (position?.sinceRevision == null),
                "missingFiles" to missing.map(MissingFile::documentId),
            ),
        )
    }
}
