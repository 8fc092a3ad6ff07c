package homebasis

import homebasis.database.Database
import homebasis.files.DiskFileStore
import homebasis.files.FileStore
import homebasis.mail.Mailer
import homebasis.mail.SmtpMailer
import homebasis.settings.Settings
import homebasis.settings.StartFailure
import io.micronaut.context.ApplicationContext
import io.micronaut.http.server.exceptions.ServerStartupException
import io.micronaut.runtime.server.EmbeddedServer
import org.slf4j.LoggerFactory
import kotlin.concurrent.thread
import kotlin.system.exitProcess

fun main() {
    try {
        val settings = Settings(System.getenv())
        val files = DiskFileStore(settings.filesDir)
        val database = Database(settings.database)
        val server = startServer(settings, database, files, SmtpMailer(settings.smtp))
        Runtime.getRuntime().addShutdownHook(thread(start = false) { database.use { server.applicationContext.close() } })
        LoggerFactory.getLogger("homebasis.Server").info("Listening on {}", server.uri)
    } catch (failure: StartFailure) {
        System.err.println(failure.message)
        exitProcess(1)
    }
}

fun startServer(settings: Settings, database: Database, files: FileStore, mailer: Mailer): EmbeddedServer {
    val context = ApplicationContext.builder()
        .deduceEnvironment(false)
        .environmentPropertySource(false)
        .eagerInitSingletons(true)
        .singletons(settings, database, files, mailer)
        .properties(
            mapOf(
                "micronaut.server.host" to settings.host,
                "micronaut.server.port" to settings.port,
                "micronaut.server.cors.configurations.app.allowed-origins" to listOf(settings.publicUrl),
            ),
        )
        .start()
    // Before the first request, so that a restored backup never serves a deleted account.
    context.getBean(Housekeeping::class.java).sweep()
    try {
        return context.getBean(EmbeddedServer::class.java).start()
    } catch (failure: ServerStartupException) {
        throw StartFailure("Cannot listen on ${settings.host}:${settings.port}: set HOST and PORT to a free address.")
    }
}
